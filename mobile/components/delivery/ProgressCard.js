import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { useNewest } from '../../hooks';
import { Card, Fill } from '../common';
import { StatusChip } from '../orders/StatusChip';
import { Countdown } from './Countdown';
import { StageRow } from './StageRow';

/** The stages and the countdown in one line, for a screen that is about something else. */
export function ProgressStrip({ order }) {
  const { status } = useNewest(order);
  return (
    <View style={styles.strip}>
      <Fill>
        <StageRow status={status} />
      </Fill>
      <Countdown order={order} variant="heading" />
    </View>
  );
}

export function ProgressCard({ order }) {
  const { status } = useNewest(order);
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <Countdown testID="countdown" order={order} variant="digits" />
        <StatusChip status={status} />
      </View>
      <StageRow withWords status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.row, paddingHorizontal: sizes.gutter, paddingBottom: 8 },
  card: { gap: 4, paddingVertical: 14 },
});
