import { useLinks, useTexts } from '../../hooks';
import { Banner, Button } from '../common';

/** For a permission that only the system's settings can give. */
export function SystemSettingsBanner({ title, lines }) {
  const { t } = useTexts();
  const { openSystemSettings } = useLinks();
  return (
    <>
      <Banner title={title} lines={lines} />
      <Button role="link" icon="open-outline" label={t('common.openSettings')} onPress={openSystemSettings} />
    </>
  );
}
