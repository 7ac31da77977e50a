import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { Text } from '../common/Text';
import { StopDot } from './StopDot';

/** An order's two stops, joined by a line. */
export function StopLine(stops) {
  return (
    <View style={styles.stops}>
      <View style={styles.line} />
      {['pickup', 'handover'].map((kind) => (
        <View key={kind} style={styles.stop}>
          <StopDot kind={kind} />
          <Text variant="small" numberOfLines={1} style={layout.fill}>
            {stops[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: 6 },
  line: { position: 'absolute', left: 4, top: 10, bottom: 10, width: 2, backgroundColor: colors.line },
  stop: { ...layout.row, gap: 10 },
});
