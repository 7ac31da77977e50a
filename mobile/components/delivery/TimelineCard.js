import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Card, Hint, Text } from '../common';
import { Receipt } from './Receipt';

export function TimelineCard({ order }) {
  const { t, format } = useTexts();
  if (order.timeline.length === 0) return null;
  // A cancelled order's guest may be following another by now, so its steps reach only dispatch.
  const sentText = t(order.status === 'cancelled' ? 'report.sent' : 'detail.sent');
  // The newest speaks for those before it. A delivered order's outcome says it already.
  const lastSent = order.timeline
    .filter((event) => !event.pendingSync && event.status !== 'cancelled')
    .at(-1);
  const saysSent = (status) => status === lastSent?.status && order.status !== 'delivered';
  return (
    <Card label={t('detail.timeline')}>
      {order.timeline.map(({ status, at, pendingSync }) => (
        <View key={status} testID={`event-${status}`}>
          <View style={layout.spread}>
            <Text variant="strong">{t(`status.${status}`)}</Text>
            <Hint>{format.time(at)}</Hint>
          </View>
          {(pendingSync || saysSent(status)) && <Receipt pendingSync={pendingSync} sentText={sentText} />}
        </View>
      ))}
    </Card>
  );
}
