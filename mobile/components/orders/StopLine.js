import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Text } from '../common';
import { StopDot } from './StopDot';

const GAP = 6;
const DOT_TOP = 4;

/** An order's two stops, joined by a line. */
export function StopLine({ pickup, pickupNote, handover }) {
  return (
    <View style={styles.stops}>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <StopDot kind="pickup" />
          <View style={styles.line} />
        </View>
        <Text variant="small" numberOfLines={2} fill>
          {pickup}
        </Text>
        {pickupNote ? (
          <Text variant="small" tone="warn">
            {pickupNote}
          </Text>
        ) : null}
      </View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <StopDot kind="handover" />
        </View>
        <Text variant="small" fill>
          {handover}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: GAP },
  stop: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', paddingTop: DOT_TOP },
  line: { flex: 1, width: 2, marginBottom: -(GAP + DOT_TOP), backgroundColor: colors.line },
});
