import { usePresence } from '../../hooks/account/usePresence';
import { useTexts } from '../../hooks/common/useTexts';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { SystemSettingsBanner } from './SystemSettingsBanner';
import { TrackingNote } from './TrackingNote';

export function PresenceCard() {
  const { t, format } = useTexts();
  const { presence, problem, busy, toggle } = usePresence();
  const Problem = problem === 'locationNeeded' ? SystemSettingsBanner : Banner;
  return (
    <Card>
      <SwitchRow
        testID="presence-switch"
        label={t('settings.presence')}
        hint={
          presence
            ? t('settings.presenceOn', { time: format.time(presence.startedAt) })
            : t('settings.presenceOff')
        }
        on={presence !== null}
        busy={busy}
        onPress={toggle}
      />
      {problem ? <Problem title={t(`settings.problem.${problem}`)} /> : null}
      {problem !== 'locationNeeded' && <TrackingNote />}
    </Card>
  );
}
