import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, shadows } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { ErrorBoundary, IconButton, Text } from '../common';
import { CAN_DRAW_MAP, MapCanvas } from './MapCanvas';
import { mapShapes, roomOn } from './mapShapes';

/** A map that fails, or that the build has no key for, leaves a plain ground and blocks nothing. */
export function TripMap({ trip, padding, interactive = false }) {
  const { t } = useTexts();
  const shapes = mapShapes(trip, { onlyRide: interactive });
  const [movedByHand, setMovedByHand] = useState(false);
  const [size, setSize] = useState(null);
  const room = size && !movedByHand ? roomOn(size, padding, shapes.frame) : null;
  return (
    <View style={styles.ground} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {CAN_DRAW_MAP && (
        <View
          role="img"
          aria-label={t('map.label')}
          style={[StyleSheet.absoluteFill, !interactive && styles.still]}
        >
          <ErrorBoundary fallback={() => null}>
            <MapCanvas
              {...shapes}
              room={room}
              padding={padding}
              interactive={interactive}
              follows={!movedByHand}
              onMoveByHand={() => setMovedByHand(true)}
            />
          </ErrorBoundary>
        </View>
      )}
      {movedByHand && (
        <IconButton
          testID="recentre"
          icon="locate"
          label={t('map.recentre')}
          onPress={() => setMovedByHand(false)}
          style={styles.recentre}
        />
      )}
      {trip.mapCredit ? (
        <Text variant="caption" tone="neutral" style={styles.credit}>
          {trip.mapCredit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, backgroundColor: colors.land },
  still: { pointerEvents: 'none' },
  recentre: {
    position: 'absolute',
    right: 10,
    bottom: radii.sheet + 10,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  credit: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 6,
    fontFamily: fonts.regular,
    backgroundColor: colors.card,
    borderBottomRightRadius: 8,
  },
});
