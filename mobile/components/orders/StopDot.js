import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

/** Dark for the pickup and orange for the hand-over, as on the map. */
export function StopDot({ kind }) {
  return <View style={[styles.dot, { backgroundColor: kind === 'pickup' ? colors.ink : colors.brand }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });
