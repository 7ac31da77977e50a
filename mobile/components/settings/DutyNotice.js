import { MAX_PRESENCE_MINUTES } from '@courier-delivery/rules';
import { StyleSheet } from 'react-native';
import { useDutyNotice, usePresence, useTexts } from '../../hooks';
import { Banner, Button, Steady } from '../common';

function OtherPhoneBanner() {
  const { t } = useTexts();
  const { problem, busy, takeDuty } = usePresence();
  return (
    <Banner
      icon="phone-portrait-outline"
      title={t('duty.otherPhone')}
      lines={[problem && t(`settings.problem.${problem}`)]}
    >
      <Button
        testID="use-this-phone"
        label={t('duty.useThisPhone')}
        busy={busy}
        onPress={takeDuty}
        style={styles.button}
      />
    </Banner>
  );
}

function LimitBanner({ onDismiss }) {
  const { t } = useTexts();
  const title = t('duty.limit', { hours: MAX_PRESENCE_MINUTES / 60 });
  return <Banner icon="time-outline" title={title} lines={[t('duty.limitHint')]} onDismiss={onDismiss} />;
}

/** On every screen: that another phone has the duty, or that presence ran to its limit. */
export function DutyNotice() {
  const { kind, dismissLimit } = useDutyNotice();
  if (!kind) return null;
  return (
    <Steady place={kind} style={styles.notice}>
      {kind === 'otherPhone' ? <OtherPhoneBanner /> : <LimitBanner onDismiss={dismissLimit} />}
    </Steady>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 6 },
  button: { marginTop: 4 },
});
