import { useNotificationSetting, useTexts } from '../../hooks';
import { Button, Card, SwitchRow } from '../common';
import { SystemSettingsBanner } from './SystemSettingsBanner';

export function NotificationsCard() {
  const { t } = useTexts();
  const { on, blocked, toggle, turnOff } = useNotificationSetting();
  return (
    <Card>
      <SwitchRow
        testID="notifications-switch"
        label={t('settings.notifications')}
        hint={t('settings.notificationsHint')}
        on={on}
        onPress={toggle}
      />
      {blocked && (
        <>
          <SystemSettingsBanner
            title={t('settings.notificationsBlocked')}
            lines={[t('notification.blocked')]}
          />
          <Button kind="quiet" label={t('notification.silence')} onPress={turnOff} />
        </>
      )}
    </Card>
  );
}
