// react-native-maps, with the bookkeeping of its MapView.java and MapPolyline.java on Android.
import { useIsFocused } from '@react-navigation/native';
import { Children, Fragment, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { isAndroid, system } from './system';

const mounted = new Set();

/** What the courier sees: for each mounted map, the props of its pins and lines. */
export const drawnOnMaps = () => [...mounted].map(({ drawn }) => [...drawn].map(({ shown }) => shown));

const flatten = (children, path = '') =>
  Children.toArray(children).flatMap(({ type, key, props }) =>
    type === Fragment ? flatten(props.children, path + key) : { key: path + key, props },
  );

function createNativeMap() {
  const map = { drawn: new Set(), update, setAttached };
  let children = [];
  let features = [];
  let saved = null;

  function add(feature, index) {
    // A line keeps the options that it was first drawn with.
    if (isAndroid && feature.shown.coordinates) feature.shown = feature.first;
    map.drawn.add(feature);
    if (!isAndroid) features.splice(index, 0, feature);
    // The overwritten feature stays on the map, where nothing can reach it.
    else if (saved || !system.isInFront()) (saved ??= [])[index] = feature;
    else features[index] = feature;
  }

  /** As Fabric does it: removals from the end, then insertions from the start. */
  function update(wanted) {
    const next = wanted.map(({ key, props }) =>
      Object.assign(children.find((child) => child.key === key) ?? { key, first: props }, { shown: props }),
    );
    for (const [index, child] of [...children.entries()].reverse()) {
      if (!next.includes(child)) map.drawn.delete(features.splice(index, 1)[0]);
    }
    next.forEach((child, index) => children.includes(child) || add(child, index));
    children = next;
  }

  function setAttached(attached) {
    if (!isAndroid || attached === !saved) return;
    const restored = saved;
    [saved, features] = [attached ? null : features, []];
    map.drawn.clear();
    restored?.forEach(add);
  }

  return map;
}

const fitToCoordinates = jest.fn();
const getCamera = jest.fn(async () => ({ zoom: 14 }));

function MapView({ ref, onMapReady, ...props }) {
  const [native] = useState(createNativeMap);
  const focused = useIsFocused();
  useImperativeHandle(ref, () => ({ fitToCoordinates, getCamera }));
  useEffect(() => void onMapReady(), [onMapReady]);
  useEffect(() => {
    mounted.add(native);
    return () => void mounted.delete(native);
  }, [native]);
  useEffect(() => native.setAttached(focused), [native, focused]);
  useEffect(() => native.update(flatten(props.children)), [native, props.children]);
  return <View {...props} testID="map" />;
}

export const reactNativeMaps = {
  __esModule: true,
  default: Object.assign(jest.fn(MapView), { fitToCoordinates, getCamera }),
  Marker: (props) => <View {...props} testID="pin" />,
  Polyline: (props) => <View {...props} testID="route" />,
  PROVIDER_GOOGLE: 'google',
};
