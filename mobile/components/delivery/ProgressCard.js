import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { Card } from '../common/Card';
import { StatusChip } from '../orders/StatusChip';
import { Countdown } from './Countdown';
import { StageRow } from './StageRow';

export function ProgressCard({ order }) {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Countdown testID="countdown" order={order} variant="digits" />
        <StatusChip status={order.status} />
      </View>
      <StageRow status={order.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  top: { ...layout.wrap, alignItems: 'flex-start', justifyContent: 'space-between' },
});
