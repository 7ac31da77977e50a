import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = colors.ink, filled, busy, onPress, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, filled && styles.filled, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={22} color={onPress ? color : colors.line} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...layout.centred, borderRadius: radii.section },
  filled: { backgroundColor: colors.page },
});
