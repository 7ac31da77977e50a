import { colors } from '../../constants/theme';
import { useTrackingState } from '../../hooks/account/usePresence';
import { useTexts } from '../../hooks/common/useTexts';
import { Text } from '../common/Text';
import { SystemSettingsBanner } from './SystemSettingsBanner';

/** On duty, says how the courier's position is used, or what is lost without it. */
export function TrackingNote() {
  const { t } = useTexts();
  const state = useTrackingState();
  if (!state) return null;
  if (state === 'running' || state === 'unsupported') {
    return (
      <Text variant="small" color={colors.muted}>
        {t(`tracking.${state}`)}
      </Text>
    );
  }
  return <SystemSettingsBanner title={t(`tracking.${state}.title`)} lines={[t(`tracking.${state}.lost`)]} />;
}
