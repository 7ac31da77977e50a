import { useLanguageSetting, useTexts } from '../../hooks';
import { LANGUAGE_NAMES } from '../../locales';
import { Card, RadioGroup } from '../common';

export function LanguageCard() {
  const { t } = useTexts();
  const { language, choose } = useLanguageSetting();
  return (
    <Card label={t('settings.language')}>
      <RadioGroup
        label={t('settings.language')}
        options={['system', ...Object.keys(LANGUAGE_NAMES)]}
        labelOf={(option) => LANGUAGE_NAMES[option] ?? t('settings.phoneLanguage')}
        value={language}
        onChange={choose}
      />
    </Card>
  );
}
