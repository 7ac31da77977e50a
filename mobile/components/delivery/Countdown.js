import { countdownUrgency, formatCountdown, secondsLeft } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useServerTime, useTexts } from '../../hooks';
import { Text } from '../common';

const COLORS = { normal: colors.ink, soon: tones.warn.color, overdue: tones.bad.color };

function Digits({ secondsAt, ...props }) {
  return <Text {...props}>{formatCountdown(useServerTime(secondsAt))}</Text>;
}

/** Only Digits redraws each second. The words, and what a screen reader hears, change by the minute. */
export function Countdown({ order, variant, inline, testID }) {
  const { t } = useTexts();
  const secondsAt = (now) => secondsLeft(order, now);
  const urgency = useServerTime((now) => countdownUrgency(secondsAt(now)));
  const minutes = useServerTime((now) => Math.ceil(Math.abs(secondsAt(now)) / 60));
  const color = COLORS[urgency];
  const leading = variant === 'digits';
  const words = t(leading ? `countdown.${urgency}` : `countdown.short.${urgency}`);
  const spoken = t(urgency === 'overdue' ? 'countdown.spokenLate' : 'countdown.spokenLeft', {
    count: minutes,
  });

  return (
    <View
      accessible
      role="timer"
      aria-label={spoken}
      style={[!leading && styles.aside, inline && styles.inline]}
    >
      <Text variant={leading ? 'label' : 'caption'} color={urgency === 'normal' ? colors.mutedOnGrey : color}>
        {words}
      </Text>
      {/* Without its unit, 19:14 reads as a time of day. */}
      <View style={styles.figure}>
        <Digits testID={testID} secondsAt={secondsAt} variant={variant} color={color} style={styles.digits} />
        <Text variant={leading ? 'heading' : 'caption'} color={color}>
          {t('countdown.unit')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  digits: { fontVariant: ['tabular-nums'] },
});
