import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { useNewest, useStageName } from '../../hooks';
import { Card, Fill } from '../common';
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

/** The `compact` card leaves room for a trip of several orders. */
export function ProgressCard({ order, compact }) {
  const { status } = useNewest(order);
  const name = useStageName({ id: order.id, status });
  if (compact) {
    return (
      <Card style={styles.compact}>
        <Fill>
          <StageRow status={status} name={name} words="current" />
        </Fill>
        <Countdown testID="countdown" order={order} variant="title" />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Countdown testID="countdown" order={order} variant="digits" />
      <StageRow status={status} name={name} words="all" />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.row, paddingHorizontal: sizes.gutter, paddingBottom: 8 },
  card: { gap: 4, paddingVertical: 14 },
  compact: { ...layout.row, gap: 8, paddingVertical: 8, paddingLeft: 10 },
});
