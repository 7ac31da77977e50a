import { Fragment, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { HAS_MAPS_KEY } from '../../constants/config';
import { colors, layout, radii } from '../../constants/theme';
import { useInSight } from '../../hooks';
import { metersPerPixel, pinSize, spreadPins } from '../../utils/mapPins';
import { Text } from '../common';
import { frameCorners } from './mapShapes';

/** Without a key, Google's map crashes the app on Android. */
export const CAN_DRAW_MAP = HAS_MAPS_KEY;

const coordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const DASH_PIXELS = [12, 10];
/** Until the map has said what its zoom is. */
const FIRST_ZOOM = 14;

/** Android takes a dash pattern in pixels, and iOS in metres. */
function dashesAt(lat, zoom) {
  if (Platform.OS !== 'ios') return DASH_PIXELS;
  return DASH_PIXELS.map((pixels) => pixels * metersPerPixel(lat, zoom));
}

/**
 * The map keeps `frame` in view while it `follows`, and calls `onMoveByHand` when the courier moves it.
 * `padding` is `{top, right, bottom, left}`, the room that other things take over the map.
 */
export function MapCanvas(props) {
  const [lastRegion, setLastRegion] = useState(null);
  // Covered or paused, Android's map loses track of its pins and lines, and later redraws old ones.
  if (!useInSight()) return null;
  return <GoogleMap {...props} lastRegion={lastRegion} onRegion={setLastRegion} />;
}

function GoogleMap({
  pins,
  routes,
  frame,
  room,
  padding,
  interactive,
  follows,
  onMoveByHand,
  lastRegion,
  onRegion,
}) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  useEffect(() => {
    if (ready && follows)
      map.current.fitToCoordinates(frameCorners(frame).map(coordinate), { animated: false });
  }, [ready, follows, frame, padding]);

  function noteGesture(region, { isGesture }) {
    if (!isGesture) return;
    onRegion(region);
    onMoveByHand();
  }

  function noteZoom(region, details) {
    noteGesture(region, details);
    // A map that has just been covered can't answer, and needs no zoom.
    map.current?.getCamera().then(
      (camera) => setZoom(camera.zoom),
      () => {},
    );
  }

  // Android's map overwrites a child where it should insert one. So any change but a pin's move replaces all.
  const drawing = JSON.stringify([routes, pins.map(({ point, ...look }) => look)]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={
        follows ? { ...coordinate(pins[0].point), latitudeDelta: 0.02, longitudeDelta: 0.02 } : lastRegion
      }
      // Android fails on padding that is set before the map exists.
      mapPadding={ready ? padding : undefined}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={noteGesture}
      onRegionChangeComplete={noteZoom}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Fragment key={drawing}>
        {routes.map(({ key, route, color }) => (
          <Polyline
            key={key}
            coordinates={route.line.map(coordinate)}
            strokeColor={color}
            strokeWidth={4}
            lineDashPattern={route.estimated ? dashesAt(route.line[0].lat, zoom) : undefined}
          />
        ))}
        {spreadPins(pins, zoom, room).map(({ key, point, color, label }) => (
          <Marker key={key} identifier={key} coordinate={coordinate(point)} anchor={{ x: 0.5, y: 0.5 }}>
            <View style={[styles.pin, pinSize({ label }), { backgroundColor: color }]}>
              {label ? (
                <Text
                  variant="caption"
                  allowFontScaling={false}
                  color={color === colors.brand ? colors.ink : colors.card}
                >
                  {label}
                </Text>
              ) : null}
            </View>
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({
  pin: {
    ...layout.centred,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
  },
});
