import { ActivityIndicator, StyleSheet, View } from 'react-native';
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

function inkOf({ disabled, danger }) {
  if (disabled) return colors.mutedOnGrey;
  return danger ? tones.bad.color : colors.ink;
}

/**
 * `detail` is a smaller line under the label. A `resting` button looks ready but ignores taps. With `grow`, it
 * shares out a row's spare room.
 */
export function Button({
  label,
  detail,
  icon,
  kind,
  large,
  grow,
  danger,
  busy,
  disabled,
  resting,
  style,
  ...props
}) {
  const look = [KINDS[kind ?? 'secondary'], large && styles.large, grow && styles.grow];
  const color = inkOf({ disabled, danger });
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      // Left to change with `disabled`, it makes a browser work out the page's styles in mid-redraw.
      tabIndex={0}
      disabled={Boolean(disabled || busy || resting)}
      style={[styles.button, look, disabled && styles.disabled, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy ? <Icon name={icon} color={color} size={large ? 22 : 18} /> : null}
      <View style={styles.words}>
        <Text centred variant={large ? 'action' : 'strong'} color={color}>
          {label}
        </Text>
        {detail ? (
          <Text centred variant="strong" color={color} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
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
  words: { flexShrink: 1 },
});
