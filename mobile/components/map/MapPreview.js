import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useLinks, useTexts, useTrip } from '../../hooks';
import { Button } from '../common';
import { CAN_DRAW_MAP } from './MapCanvas';
import { TripMap } from './TripMap';

const PADDING = { top: 36, left: 30, right: 176, bottom: radii.sheet + 16 };
/** What the bars, the countdown and the next stop need. The map gets the rest, within bounds. */
const ROOM_FOR_THE_REST = 610;
const LEAST_HEIGHT = 148;
const MOST_HEIGHT = 240;
/** Leaves room for a trip's six stops. */
const MOST_HEIGHT_IF_COMPACT = 182;

export function MapPreview({ order, compact, onLayout }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { openStopInMaps } = useLinks();
  const trip = useTrip(order);
  const spare = useWindowDimensions().height - ROOM_FOR_THE_REST;
  const mostHeight = compact ? MOST_HEIGHT_IF_COMPACT : MOST_HEIGHT;
  const height = CAN_DRAW_MAP ? Math.min(Math.max(spare, LEAST_HEIGHT), mostHeight) : LEAST_HEIGHT;
  return (
    <View style={{ height }} onLayout={onLayout}>
      <TripMap trip={trip} padding={PADDING} />
      <View style={styles.actions}>
        <Button
          kind="floating"
          icon="map"
          label={t('map.route')}
          onPress={() => navigation.navigate('RouteMap', { orderId: order.id })}
        />
        <Button
          kind="floating"
          icon="navigate"
          label={t('map.openInMaps')}
          onPress={() => openStopInMaps(trip.stop)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', right: 10, bottom: radii.sheet + 6, gap: 6, alignItems: 'flex-end' },
});
