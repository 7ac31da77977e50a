import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radii, shadows, sizes, tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = StyleSheet.create({
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  floating: { backgroundColor: colors.card, borderRadius: radii.round, ...shadows.raised },
  quiet: {},
});

/** A `resting` button looks ready but ignores taps. With `grow`, it shares out a row's spare room. */
export function Button({ label, icon, kind, large, grow, danger, busy, disabled, resting, style, ...props }) {
  const look = [KINDS[kind ?? 'secondary'], large && styles.large, grow && styles.grow];
  const color = disabled ? colors.mutedOnGrey : danger ? tones.bad.color : colors.ink;
  return (
    <Touchable
      aria-label={label}
      // Left to change with `disabled`, it makes a browser work out the page's styles in mid-redraw.
      tabIndex={0}
      disabled={Boolean(disabled || busy || resting)}
      style={[styles.button, look, disabled && styles.disabled, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy ? <Icon name={icon} color={color} size={large ? 22 : 18} /> : null}
      <Text variant={large ? 'action' : 'strong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    gap: 8,
    justifyContent: 'center',
    borderRadius: radii.button,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  large: { minHeight: sizes.stepButton },
  grow: { flexGrow: 1 },
  disabled: { backgroundColor: colors.line },
  label: { flexShrink: 1, textAlign: 'center' },
});
