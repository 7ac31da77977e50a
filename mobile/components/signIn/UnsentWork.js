import { useTexts, useUnsentWork } from '../../hooks';
import { Banner } from '../common';

/** Says whose steps are still on this phone, and what they wait for. */
export function UnsentWork() {
  const { t, format } = useTexts();
  const work = useUnsentWork();
  return work.map(({ courierId, name, counts, needs }) => {
    const values = { name: name ?? t('signIn.someCourier'), what: format.unsent(counts) };
    return (
      <Banner
        key={courierId}
        icon="cloud-upload"
        title={t('signIn.unsent', values)}
        lines={[t(`signIn.unsentNeeds.${needs}`, values)]}
      />
    );
  });
}
