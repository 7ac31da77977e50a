import { Button, Page, TitleBar } from '../components/common';
import { Screen } from '../components/Screen';
import { LanguageCard } from '../components/settings/LanguageCard';
import { NotificationsCard } from '../components/settings/NotificationsCard';
import { PresenceCard } from '../components/settings/PresenceCard';
import { PrivacyLink } from '../components/signIn/PrivacyLink';
import { useAccount, useTexts } from '../hooks';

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
          danger
          icon="log-out-outline"
          label={t('settings.signOut')}
          busy={signingOut}
          onPress={signOut}
        />
        <PrivacyLink />
      </Page>
    </Screen>
  );
}
