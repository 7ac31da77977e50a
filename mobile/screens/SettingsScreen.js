import { Button, Page, TitleBar } from '../components/common';
import { Screen } from '../components/Screen';
import { LanguageCard } from '../components/settings/LanguageCard';
import { NotificationsCard } from '../components/settings/NotificationsCard';
import { PresenceCard } from '../components/settings/PresenceCard';
import { useAccount } from '../hooks/account/useAccount';
import { useTexts } from '../hooks/common/useTexts';

export function SettingsScreen() {
  const { t } = useTexts();
  const { courier, signOut, signingOut } = useAccount();
  return (
    <Screen header={<TitleBar title={t('tabs.settings')} subtitle={courier?.displayName} />}>
      <Page>
        <PresenceCard />
        <NotificationsCard />
        <LanguageCard />
        <Button
          testID="sign-out"
          kind="secondary"
          danger
          icon="log-out-outline"
          label={t('settings.signOut')}
          busy={signingOut}
          onPress={signOut}
        />
      </Page>
    </Screen>
  );
}
