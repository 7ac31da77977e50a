import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { useAnnouncement, useJustTaken, usePlaceInTrip, useTexts } from '../../hooks';
import { Icon, LiveRegion, Text } from '../common';
import { Countdown } from './Countdown';

function Line({ taken, isOpen }) {
  const { t } = useTexts();
  const words = t('trip.yours', { code: taken.code });
  useAnnouncement(words);
  return (
    <View testID="just-taken" style={styles.line}>
      <Icon name="checkmark-circle" color={tones.good.color} />
      <LiveRegion role="alert" style={layout.fill}>
        <Text variant="strong" tone="good">
          {words}
        </Text>
      </LiveRegion>
      {!isOpen && <Countdown inline order={taken} variant="heading" />}
    </View>
  );
}

/** Says that a take has worked, since the screen may have moved on to another order's stop. */
export function JustTaken({ openOrderId }) {
  const taken = useJustTaken();
  const { isNext } = usePlaceInTrip(openOrderId);
  if (!taken || !isNext) return null;
  return <Line taken={taken} isOpen={taken.id === openOrderId} />;
}

const styles = StyleSheet.create({
  line: {
    ...layout.row,
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: radii.section,
    backgroundColor: tones.good.tint,
  },
});
