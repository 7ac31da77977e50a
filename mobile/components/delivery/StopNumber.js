import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { Text } from '../common';

export const STOP_NUMBER_SIZE = 26;

/** A stop's place in the trip, drawn like its pin on the map. */
export function StopNumber({ visit }) {
  const isPickup = visit.kind === 'pickup';
  return (
    <View style={[styles.pin, styles[visit.kind]]}>
      <Text variant="strong" maxFontSizeMultiplier={1} color={isPickup ? colors.card : colors.ink}>
        {visit.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...layout.centred, width: STOP_NUMBER_SIZE, height: STOP_NUMBER_SIZE, borderRadius: radii.round },
  pickup: { backgroundColor: colors.ink },
  handover: { backgroundColor: colors.brand },
});
