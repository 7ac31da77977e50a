import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { Card } from '../common';
import { StatusChip } from '../orders/StatusChip';
import { Countdown } from './Countdown';
import { StageRow } from './StageRow';

/** The stages and the countdown in one line, for a screen that is about something else. */
export function ProgressStrip({ order }) {
  return (
    <View style={styles.strip}>
      <View style={layout.fill}>
        <StageRow status={order.status} />
      </View>
      <Countdown order={order} variant="heading" />
    </View>
  );
}

export function ProgressCard({ order }) {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Countdown testID="countdown" order={order} variant="digits" />
        <StatusChip status={order.status} />
      </View>
      <StageRow withWords status={order.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.row, paddingHorizontal: sizes.gutter, paddingBottom: 8 },
  card: { gap: 4, paddingVertical: 14 },
  top: { ...layout.wrap, alignItems: 'flex-start', justifyContent: 'space-between' },
});
