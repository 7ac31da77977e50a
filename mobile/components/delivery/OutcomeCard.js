import { promisedAt, secondsLeft, stageSince } from '@courier-delivery/rules';
import { StyleSheet } from 'react-native';
import { tones } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Card, Chip, Icon, Text } from '../common';
import { Receipt } from './Receipt';
import { StageRow } from './StageRow';

function Punctuality({ order }) {
  const { t, format } = useTexts();
  const seconds = secondsLeft(order, stageSince(order));
  if (seconds < 0) {
    const time = format.duration(Math.ceil(-seconds / 60));
    return <Chip large icon="timer-outline" tone="bad" label={t('detail.lateBy', { time })} />;
  }
  const pastPromiseMs = Date.parse(order.firstTriedAt ?? order.events.at(-1).at) - promisedAt(order);
  if (pastPromiseMs > 0) {
    const time = format.duration(Math.ceil(pastPromiseMs / 60_000));
    return <Chip large icon="person" tone="warn" label={t('detail.pastPromise', { time })} />;
  }
  const minutes = Math.floor(seconds / 60);
  const label = minutes > 0 ? t('detail.spare', { time: format.duration(minutes) }) : t('detail.justInTime');
  return <Chip large icon="timer-outline" tone="good" label={label} />;
}

function Cancelled({ order }) {
  const { t, format } = useTexts();
  return (
    <Card style={styles.card}>
      <Icon name="close-circle" size={44} color={tones.bad.color} />
      <Text variant="figure">{t('status.cancelled')}</Text>
      {!order.settledPay && order.tapped.includes('delivered') && (
        <Text centred variant="strong">
          {t('notice.notCounted')}
        </Text>
      )}
      {order.settledPay && (
        <Text variant="strong">
          {t('detail.settled', { amount: format.money(order.settledPay, order.currency) })}
        </Text>
      )}
    </Card>
  );
}

/** How an order ended. The tick turns green only once the server has the delivery. */
export function OutcomeCard({ order }) {
  const { t, format } = useTexts();
  if (order.status === 'cancelled') return <Cancelled order={order} />;
  const { pendingSync } = order.events.at(-1);
  return (
    <Card testID="outcome" style={styles.card}>
      <Icon
        name={pendingSync ? 'time' : 'checkmark-circle'}
        size={44}
        color={tones[pendingSync ? 'warn' : 'good'].color}
      />
      <Text variant="heading">{t('detail.earned')}</Text>
      <Text variant="digits">{format.money(order.payout, order.currency)}</Text>
      <Receipt pendingSync={pendingSync} sentText={t('detail.sent')} />
      <Punctuality order={order} />
      <StageRow words="all" status={order.status} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 6 } });
