import { usePresence, useTexts, useTrackingState } from '../../hooks';
import { Banner, Card, Hint, SwitchRow } from '../common';
import { SystemSettingsBanner } from './SystemSettingsBanner';

/** On duty, says how the courier's position is used, or what is lost without it. */
function TrackingNote() {
  const { t } = useTexts();
  const state = useTrackingState();
  if (!state) return null;
  if (state === 'running' || state === 'unsupported') return <Hint>{t(`tracking.${state}`)}</Hint>;
  return <SystemSettingsBanner title={t(`tracking.${state}.title`)} lines={[t(`tracking.${state}.lost`)]} />;
}

export function PresenceCard() {
  const { t, format } = useTexts();
  const { presence, problem, busy, toggle } = usePresence();
  const time = presence && format.time(presence.startedAt);
  const Problem = problem === 'locationNeeded' ? SystemSettingsBanner : Banner;
  return (
    <Card>
      <SwitchRow
        testID="presence-switch"
        label={t('settings.presence')}
        hint={t(presence ? 'settings.presenceOn' : 'settings.presenceOff', { time })}
        on={presence !== null}
        busy={busy}
        onPress={toggle}
      />
      {problem ? <Problem title={t(`settings.problem.${problem}`)} /> : null}
      {problem !== 'locationNeeded' && <TrackingNote />}
    </Card>
  );
}
