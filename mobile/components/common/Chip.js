import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, icon, tone = 'neutral', large, lines }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.chip, large && styles.large, { backgroundColor: tint }]}>
      {icon ? <Icon name={icon} size={large ? 18 : 14} color={color} /> : null}
      <Text variant={large ? 'strong' : 'caption'} color={color} numberOfLines={lines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: 5,
    maxWidth: '100%',
    borderRadius: radii.round,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  large: { paddingHorizontal: 11, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
