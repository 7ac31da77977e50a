import { View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card, Text } from '../common';
import { Receipt } from './Receipt';

function TimelineRow({ status, at, pendingSync, sentText }) {
  const { t, format } = useTexts();
  return (
    <View testID={`event-${status}`}>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {t(`status.${status}`)}
        </Text>
        <Text variant="strong" color={colors.muted}>
          {format.time(at)}
        </Text>
      </View>
      <Receipt pendingSync={pendingSync} sentText={sentText} />
    </View>
  );
}

/** A cancelled order's guest may be following another by now, so its steps reach only dispatch. */
export function TimelineCard({ events, cancelled }) {
  const { t } = useTexts();
  return (
    <Card label={t('detail.timeline')}>
      {events.map(({ status, at, pendingSync }) => (
        <TimelineRow
          key={status}
          status={status}
          at={at}
          pendingSync={pendingSync}
          sentText={t(cancelled ? 'report.sent' : 'detail.sent')}
        />
      ))}
    </Card>
  );
}
