import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { HAS_MAPS_KEY } from '../../constants/config';
import { colors } from '../../constants/theme';
import { frameCorners } from './mapShapes';

/** Without a key, Google's map crashes the app on Android. */
export const CAN_DRAW_MAP = HAS_MAPS_KEY;

const coordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** `padding` is `{top, right, bottom, left}`, the room that other things take over the map. */
export function MapCanvas({ pins, routes, frame, padding, interactive }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current.fitToCoordinates(frameCorners(frame).map(coordinate), { animated: false });
  }, [ready, frame]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...coordinate(pins.at(-1).point), latitudeDelta: 0.02, longitudeDelta: 0.02 }}
      // Android fails on padding that is set before the map exists.
      mapPadding={ready ? padding : undefined}
      onMapReady={() => setReady(true)}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {routes.map(({ key, route, color }) => (
        <Polyline
          key={`${key} ${route.estimated}`}
          coordinates={route.line.map(coordinate)}
          strokeColor={color}
          strokeWidth={4}
          lineDashPattern={route.estimated ? [12, 10] : undefined}
        />
      ))}
      {pins.map(({ key, point, color }) => (
        <Marker key={key} identifier={key} coordinate={coordinate(point)} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={[styles.pin, { backgroundColor: color }]} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  pin: { width: 22, height: 22, borderRadius: 11, borderWidth: 3, borderColor: colors.card },
});
