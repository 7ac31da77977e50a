import { useTexts } from '../../hooks';
import { Banner } from './Banner';
import { Button } from './Button';
import { Page } from './Page';
import { PullToRefresh } from './PullToRefresh';

/** A page of figures from the server, which says so when they could not be refreshed. */
export function HistoryPage({ outdated, reload, children }) {
  const { t } = useTexts();
  return (
    <Page refreshControl={<PullToRefresh reload={reload} />}>
      {outdated && (
        <Banner icon="time" title={t('state.outdated')} lines={[t(`state.${outdated}.title`)]}>
          <Button label={t('common.retry')} onPress={reload} />
        </Banner>
      )}
      {children}
    </Page>
  );
}
