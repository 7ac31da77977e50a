import { ScrollView, StyleSheet } from 'react-native';
import { useNotices } from '../../hooks/common/useNotices';
import { useTexts } from '../../hooks/common/useTexts';
import { Banner } from '../common/Banner';

const GOOD_NEWS = ['assigned', 'testPush'];

function goodsAdvice({ tapped }) {
  if (tapped.includes('delivered')) return 'notice.alreadyHandedOver';
  return tapped.includes('picked_up') ? 'notice.returnGoods' : null;
}

function connectionText({ offline, waiting }) {
  if (waiting > 0) return offline ? 'notice.offlineWaiting' : 'notice.waiting';
  return offline ? 'notice.offline' : null;
}

export function Notices() {
  const { t } = useTexts();
  const notices = useNotices();
  const { passing } = notices;
  const connection = connectionText(notices);
  const naming = (code) => code && t('detail.title', { code });

  const banners = [
    passing && (
      <Banner
        key={passing.id}
        {...(GOOD_NEWS.includes(passing.kind) && { tone: 'brand', icon: 'notifications' })}
        title={t(`notice.${passing.kind}`)}
        lines={[naming(passing.code)]}
        onDismiss={notices.dismissPassing}
      />
    ),
    ...notices.cancellations.map((order) => (
      <Banner
        key={order.id}
        tone="bad"
        title={t('notice.cancelled')}
        lines={[`${order.code} · ${order.venue.name}`, goodsAdvice(order) && t(goodsAdvice(order))]}
        onDismiss={() => notices.dismissCancellation(order.id)}
      />
    )),
    ...notices.refusedReports.map(({ id, code, reason, comment }) => (
      <Banner
        key={id}
        title={t('notice.reportRefused')}
        lines={[naming(code), reason && t(`report.reason.${reason}`), comment]}
        onDismiss={() => notices.dismissRefusedReport(id)}
      />
    )),
    notices.unreadableEntries && (
      <Banner key="unreadable" title={t('notice.unreadable')} onDismiss={notices.dismissUnreadable} />
    ),
    connection && (
      <Banner
        key="connection"
        tone="neutral"
        icon="cloud-offline"
        title={t(connection, { count: notices.waiting })}
      />
    ),
  ].filter(Boolean);

  if (banners.length === 0) return null;
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.column}>
      {banners}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '40%' },
  column: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
});
