import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import { useMapCredit, useTexts } from '../../hooks';
import { ErrorBoundary, Text } from '../common';
import { CAN_DRAW_MAP, MapCanvas } from './MapCanvas';
import { mapShapes } from './mapShapes';

/** A map that fails, or that the build has no key for, leaves a plain ground and blocks nothing. */
export function TripMap({ trip, padding, interactive = false }) {
  const { t } = useTexts();
  const credit = useMapCredit();
  const shapes = mapShapes(trip);
  return (
    <View style={styles.ground}>
      {CAN_DRAW_MAP && (
        <View
          role="img"
          aria-label={t('map.label')}
          style={[StyleSheet.absoluteFill, !interactive && styles.still]}
        >
          <ErrorBoundary fallback={() => null}>
            <MapCanvas {...shapes} padding={padding} interactive={interactive} />
          </ErrorBoundary>
        </View>
      )}
      {credit ? (
        <Text variant="caption" tone="neutral" style={styles.credit}>
          {credit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, backgroundColor: colors.land },
  still: { pointerEvents: 'none' },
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
