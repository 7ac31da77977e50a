import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useLinks, useTexts, useTrip } from '../../hooks';
import { BAR_GROWTH, Button, TextGrowth } from '../common';
import { CAN_DRAW_MAP } from './MapCanvas';
import { TripMap } from './TripMap';

const PADDING = { top: 36, left: 30, bottom: radii.sheet + 16 };
/** The buttons' margin and half a pin. */
const BESIDE_BUTTONS = 28;
/** Until they have been measured: their width follows the language and the text size. */
const USUAL_BUTTONS_WIDTH = 160;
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
  const [buttonsWidth, setButtonsWidth] = useState(USUAL_BUTTONS_WIDTH);
  const screen = useWindowDimensions();
  // On a narrow phone, the pins still need some room to be fitted in.
  const right = Math.min(buttonsWidth + BESIDE_BUTTONS, 0.7 * screen.width);
  const spare = screen.height - ROOM_FOR_THE_REST;
  const mostHeight = compact ? MOST_HEIGHT_IF_COMPACT : MOST_HEIGHT;
  const height = CAN_DRAW_MAP ? Math.min(Math.max(spare, LEAST_HEIGHT), mostHeight) : LEAST_HEIGHT;

  function measureButtons({ nativeEvent: { layout } }) {
    // A covered screen has no size.
    if (layout.width > 0) setButtonsWidth(layout.width);
  }

  return (
    <View style={{ height }} onLayout={onLayout}>
      <TripMap trip={trip} padding={{ ...PADDING, right }} />
      <View style={styles.actions} onLayout={measureButtons}>
        <TextGrowth value={BAR_GROWTH}>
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
        </TextGrowth>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', right: 10, bottom: radii.sheet + 6, gap: 6, alignItems: 'flex-end' },
});
