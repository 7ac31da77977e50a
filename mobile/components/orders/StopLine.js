import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Text } from '../common';
import { StopDot } from './StopDot';

const GAP = 6;
const DOT_TOP = 4;

/** An order's two stops, joined by a line. `aside` goes beside the pickup. */
export function StopLine({ aside, ...stops }) {
  return (
    <View style={styles.stops}>
      {['pickup', 'handover'].map((kind) => (
        <View key={kind} style={styles.stop}>
          <View style={styles.rail}>
            <StopDot kind={kind} />
            {kind === 'pickup' && <View style={styles.line} />}
          </View>
          <Text variant="small" numberOfLines={2} fill>
            {stops[kind]}
          </Text>
          {kind === 'pickup' && aside ? (
            <Text variant="small" tone="warn">
              {aside}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: GAP },
  stop: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', paddingTop: DOT_TOP },
  line: { flex: 1, width: 2, marginBottom: -(GAP + DOT_TOP), backgroundColor: colors.line },
});
