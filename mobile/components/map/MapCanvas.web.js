import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { colors, fonts } from '../../constants/theme';
import { useStreets } from '../../hooks';
import { pinSize, spreadPins } from '../../utils/mapPins';
import { frameCorners } from './mapShapes';

export const CAN_DRAW_MAP = true;

const STREET_WEIGHTS = { path: 1, minor: 3, major: 5 };
const GESTURES = ['dragging', 'touchZoom', 'scrollWheelZoom', 'doubleClickZoom', 'boxZoom'];
const latLng = ({ lat, lon }) => [lat, lon];

function show(map, layers) {
  const group = Leaflet.layerGroup(layers).addTo(map);
  return () => void group.remove();
}

/** Streets are drawn about as wide as they are, within what stays legible. */
const streetScale = (zoom) => Math.min(Math.max(2 ** (zoom - 15), 0.4), 3);

const streetLayers = (streets, zoom) =>
  Object.entries(STREET_WEIGHTS).map(([kind, weight]) =>
    Leaflet.polyline(
      streets.filter((street) => street.kind === kind).map((street) => street.line),
      { pane: 'tilePane', color: colors.card, weight: weight * streetScale(zoom), interactive: false },
    ),
  );

function drawPin({ color, label = '' }) {
  const { width, height } = pinSize({ label });
  const pin = Object.assign(document.createElement('div'), { textContent: label });
  pin.style.cssText = `box-sizing: border-box; width: ${width}px; height: ${height}px; transform: translate(-50%, -50%);
    border: 3px solid ${colors.card}; border-radius: ${height}px; background: ${color}; text-align: center;
    color: ${color === colors.brand ? colors.ink : colors.card}; font: 13px/22px ${fonts.extraBold}`;
  return pin;
}

const tripLayers = (routes, pins) => [
  ...routes.map(({ route, color }) =>
    Leaflet.polyline(route.line.map(latLng), {
      color,
      weight: 4,
      dashArray: route.estimated ? '4 9' : null,
      interactive: false,
    }),
  ),
  ...pins.map((pin) =>
    Leaflet.marker(latLng(pin.point), {
      icon: Leaflet.divIcon({ html: drawPin(pin), className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
    }),
  ),
];

/** The phone's map, drawn with Leaflet from our own server's streets and no outside tiles. */
export function MapCanvas({ pins, routes, frame, room, padding, interactive, follows, onMoveByHand }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [view, setView] = useState(null);
  const zoom = view?.zoom;
  const streets = useStreets(view);

  useEffect(() => {
    const created = Leaflet.map(container.current, {
      ...Object.fromEntries(GESTURES.map((gesture) => [gesture, interactive])),
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      trackResize: false,
      // An animation that is still running would undo a recentring.
      zoomAnimation: false,
      zoomSnap: 0.25,
      minZoom: 3,
      maxZoom: 18,
    });
    created.on('moveend', () => {
      const [west, south, east, north] = created.getBounds().toBBoxString().split(',').map(Number);
      setView({ south, west, north, east, zoom: created.getZoom() });
    });
    // A screen in the stack has no size while it is hidden. Coming back at the same size needs no redraw.
    let size;
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const newSize = `${contentRect.width}×${contentRect.height}`;
      if (contentRect.height === 0 || newSize === size) return;
      size = newSize;
      setMap({ leaflet: created.invalidateSize() });
    });
    observer.observe(container.current);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, [interactive]);

  useEffect(() => {
    if (!follows) return;
    map?.leaflet.fitBounds(frameCorners(frame).map(latLng), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    });
  }, [map, follows, frame, padding]);
  useEffect(
    () => (map && streets ? show(map.leaflet, streetLayers(streets, zoom)) : undefined),
    [map, streets, zoom],
  );
  useEffect(
    () => (map && zoom ? show(map.leaflet, tripLayers(routes, spreadPins(pins, zoom, room))) : undefined),
    [map, routes, pins, zoom, room],
  );

  return (
    <div
      ref={container}
      onPointerDown={onMoveByHand}
      onWheelCapture={onMoveByHand}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.land }}
    />
  );
}
