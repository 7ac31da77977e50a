import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Button } from '../common/Button';
import { CAN_DRAW_MAP } from './MapCanvas';
import { TripMap } from './TripMap';

const PADDING = { top: 22, left: 16, right: 110, bottom: radii.sheet + 6 };
/** What the bars, the countdown and the next stop need. The map gets the rest, within bounds. */
const ROOM_FOR_THE_REST = 600;
const LEAST_HEIGHT = 148;
const MOST_HEIGHT = 240;
const WITHOUT_MAP_HEIGHT = 96;

export function MapPreview({ orderId, trip, onLayout }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const spare = useWindowDimensions().height - ROOM_FOR_THE_REST;
  const height = CAN_DRAW_MAP ? Math.min(Math.max(spare, LEAST_HEIGHT), MOST_HEIGHT) : WITHOUT_MAP_HEIGHT;
  return (
    <View style={{ height }} onLayout={onLayout}>
      <TripMap trip={trip} padding={PADDING} />
      <Button
        kind="floating"
        icon="navigate"
        label={t('map.route')}
        onPress={() => navigation.navigate('RouteMap', { orderId })}
        style={styles.route}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  route: { position: 'absolute', right: sizes.gutter, bottom: radii.sheet + 8 },
});
