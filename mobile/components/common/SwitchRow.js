import { Fill } from './Row';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

/** A switch whose whole row is the target, since the platform's own is too small for gloves. */
export function SwitchRow({ label, hint, on, busy, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      style={layout.row}
      {...props}
    >
      <Fill>
        <Text variant="heading">{label}</Text>
        <Hint>{hint}</Hint>
      </Fill>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.ink} />
          ) : (
            on && <Icon name="checkmark" size={18} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 60,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.brand, alignItems: 'flex-end' },
  thumb: {
    ...layout.centred,
    width: 28,
    height: 28,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
