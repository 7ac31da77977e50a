import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useLinks, useTexts, useTrip } from '../../hooks';
import { Button } from '../common';
import { CAN_DRAW_MAP } from './MapCanvas';
import { TripMap } from './TripMap';

const PADDING = { top: 28, left: 20, right: 176, bottom: radii.sheet + 12 };
/** What the bars, the countdown and the next stop need. The map gets the rest, within bounds. */
const ROOM_FOR_THE_REST = 610;
const LEAST_HEIGHT = 148;
const MOST_HEIGHT = 240;

export function MapPreview({ order, onLayout }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { openInMaps } = useLinks();
  const trip = useTrip(order);
  const spare = useWindowDimensions().height - ROOM_FOR_THE_REST;
  const height = CAN_DRAW_MAP ? Math.min(Math.max(spare, LEAST_HEIGHT), MOST_HEIGHT) : LEAST_HEIGHT;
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
          onPress={() => openInMaps(trip.stop.point)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', right: 10, bottom: radii.sheet + 6, gap: 6, alignItems: 'flex-end' },
});
