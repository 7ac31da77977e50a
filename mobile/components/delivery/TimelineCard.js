import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Card, Hint, Text } from '../common';
import { Receipt } from './Receipt';

/** A cancelled order's guest may be following another by now, so its steps reach only dispatch. */
export function TimelineCard({ events, cancelled }) {
  const { t, format } = useTexts();
  return (
    <Card label={t('detail.timeline')}>
      {events.map(({ status, at, pendingSync }) => (
        <View key={status} testID={`event-${status}`}>
          <View style={layout.spread}>
            <Text variant="strong">{t(`status.${status}`)}</Text>
            <Hint>{format.time(at)}</Hint>
          </View>
          <Receipt pendingSync={pendingSync} sentText={t(cancelled ? 'report.sent' : 'detail.sent')} />
        </View>
      ))}
    </Card>
  );
}
