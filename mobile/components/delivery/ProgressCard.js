import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { useNewest, useTexts } from '../../hooks';
import { Card, Fill, Text } from '../common';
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

/** The `compact` card leaves room for a trip of several orders. */
export function ProgressCard({ order, compact }) {
  const { t } = useTexts();
  const { status } = useNewest(order);
  if (compact) {
    return (
      <Card style={styles.compact}>
        <View style={styles.stages}>
          <StageRow status={status} />
          <Text centred variant="caption">
            {t(`status.${status}`)}
          </Text>
        </View>
        <Countdown testID="countdown" order={order} variant="title" />
      </Card>
    );
  }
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
  compact: { ...layout.row, gap: 8, paddingVertical: 8, paddingLeft: 10 },
  stages: { flex: 1, gap: 2 },
});
