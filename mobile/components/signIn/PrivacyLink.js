import { PRIVACY_URL } from '../../constants/config';
import { useTexts } from '../../hooks';
import { PageLink } from './PageLink';

/** Both stores want the privacy policy within reach inside the app. */
export function PrivacyLink() {
  const { t } = useTexts();
  return <PageLink label={t('signIn.privacy')} url={PRIVACY_URL} />;
}
