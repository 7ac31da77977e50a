import { StyleSheet, View } from 'react-native';
import { FORGOT_PASSWORD_URL, JOIN_URL } from '../../constants/config';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { PageLink } from './PageLink';
import { PrivacyLink } from './PrivacyLink';

export function SignInLinks() {
  const { t } = useTexts();
  return (
    <View style={styles.links}>
      <PageLink label={t('signIn.forgot')} url={FORGOT_PASSWORD_URL} />
      <PageLink label={t('signIn.join')} url={JOIN_URL} />
      <PrivacyLink />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { ...layout.wrap, justifyContent: 'space-evenly', columnGap: 20, rowGap: 0 },
});
