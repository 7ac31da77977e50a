import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { HAS_MAPS_KEY } from '../../constants/config';
import { colors, layout, radii } from '../../constants/theme';
import { useInSight } from '../../hooks';
import { Text } from '../common';
import { frameCorners } from './mapShapes';

/** Without a key, Google's map crashes the app on Android. */
export const CAN_DRAW_MAP = HAS_MAPS_KEY;

const coordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** `padding` is `{top, right, bottom, left}`, the room that other things take over the map. */
export function MapCanvas(props) {
  const [chosenRegion, setChosenRegion] = useState(null);
  // Covered or paused, Android's map loses track of its pins and lines, and later redraws old ones.
  if (!useInSight()) return null;
  return <GoogleMap {...props} chosenRegion={chosenRegion} onChooseRegion={setChosenRegion} />;
}

/** `chosenRegion` is where the courier has moved the map to. From then on it stays there. */
function GoogleMap({ pins, routes, frame, padding, interactive, chosenRegion, onChooseRegion }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const follows = ready && !chosenRegion;
  useEffect(() => {
    if (follows) map.current.fitToCoordinates(frameCorners(frame).map(coordinate), { animated: false });
  }, [follows, frame]);

  const noteGesture = (region, { isGesture }) => isGesture && onChooseRegion(region);
  // Android's map overwrites a child where it should insert one. So any change but a pin's move replaces all.
  const drawing = JSON.stringify([routes, pins.map(({ point, ...look }) => look)]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={
        chosenRegion ?? { ...coordinate(pins.at(-1).point), latitudeDelta: 0.02, longitudeDelta: 0.02 }
      }
      // Android fails on padding that is set before the map exists.
      mapPadding={ready ? padding : undefined}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={noteGesture}
      onRegionChangeComplete={noteGesture}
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
            lineDashPattern={route.estimated ? [12, 10] : undefined}
          />
        ))}
        {pins.map(({ key, point, color, label }) => (
          <Marker key={key} identifier={key} coordinate={coordinate(point)} anchor={{ x: 0.5, y: 0.5 }}>
            <View style={[styles.pin, label && styles.labelled, { backgroundColor: color }]}>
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
    minWidth: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
  },
  labelled: { minWidth: 28, height: 28, paddingHorizontal: 5 },
});
