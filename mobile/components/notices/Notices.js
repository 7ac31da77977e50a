import { ScrollView, StyleSheet } from 'react-native';
import { useNotices, useOrder, useTexts } from '../../hooks';
import { Banner, Steady } from '../common';

const GOOD_NEWS = ['assigned', 'reportSaved', 'testPush'];

/** Names each part that dispatch changed, with its new value for as long as the phone may hold that. */
function Correction({ orderId, code, fields, dismiss }) {
  const { t, format } = useTexts();
  const order = useOrder(orderId);
  const values = order && {
    address: order.guestAddress,
    note: order.guestNote,
    contact: [order.guestLabel, order.guestPhone].filter(Boolean).join(', '),
    pay: format.money(order.payout, order.currency),
    readyAt: order.readyAt && format.time(order.readyAt),
    venue: `${order.venue.name}, ${order.venue.address}`,
  };
  const lines = fields.map((field) => [t(`corrected.${field}`), values?.[field]].filter(Boolean).join(': '));
  return <Banner icon="create" title={t('corrected.title', { code })} lines={lines} onDismiss={dismiss} />;
}

function connectionText({ offline, unsent }, { t, format }) {
  const count = unsent.steps + unsent.reportChanges;
  if (count === 0) return offline && t('notice.offline');
  return t(offline ? 'notice.offlineWaiting' : 'notice.waiting', { count, what: format.unsent(unsent) });
}

export function Notices() {
  const { t, format } = useTexts();
  const notices = useNotices();
  const connection = connectionText(notices, { t, format });
  const naming = (code) => code && t('detail.title', { code });

  const banners = [
    ...notices.cancellations.map(({ id, code, venue, goods, dismiss }) => (
      <Banner
        key={`cancelled ${id}`}
        tone="bad"
        title={t('notice.cancelled')}
        lines={[`${code} · ${venue.name}`, goods && t(`notice.goods.${goods}`)]}
        onDismiss={dismiss}
      />
    )),
    ...notices.corrections.map((correction) => <Correction key={correction.id} {...correction} />),
    ...notices.messages.map(({ id, kind, code, dismiss }) => (
      <Banner
        key={id}
        {...(GOOD_NEWS.includes(kind) && { tone: 'brand', icon: 'notifications' })}
        title={t(`notice.${kind}`)}
        lines={[naming(code)]}
        onDismiss={dismiss}
      />
    )),
    ...notices.refusedReports.map(({ id, code, reason, comment, why, dismiss }) => (
      <Banner
        key={id}
        title={t('notice.reportRefused')}
        lines={[
          naming(code),
          why && t(`notice.refusal.${why}`, { defaultValue: t('notice.refusal.invalid') }),
          reason && t(`report.reason.${reason}`),
          comment,
        ]}
        onDismiss={dismiss}
      />
    )),
    connection && <Banner key="connection" tone="neutral" icon="cloud-offline" title={connection} />,
  ].filter(Boolean);

  if (banners.length === 0) return null;
  return (
    <ScrollView style={styles.notices}>
      <Steady place={banners.map(({ key }) => key).join()} style={styles.column}>
        {banners}
      </Steady>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '40%' },
  column: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
});
