import { useNotificationSetting } from '../../hooks/account/usePreferences';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { SystemSettingsBanner } from './SystemSettingsBanner';

export function NotificationsCard() {
  const { t } = useTexts();
  const { on, blocked, toggle } = useNotificationSetting();
  return (
    <Card>
      <SwitchRow
        testID="notifications-switch"
        label={t('settings.notifications')}
        hint={t('settings.notificationsHint')}
        on={on}
        onPress={toggle}
      />
      {blocked && <SystemSettingsBanner title={t('settings.notificationsBlocked')} />}
    </Card>
  );
}
