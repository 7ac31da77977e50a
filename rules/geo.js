const EARTH_RADIUS_METERS = 6_371_000;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{lat, lon}` points. */
export function metersBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const COARSE_METERS = 100;
/** Whether a fix that may be `accuracy` metres out is too rough to say which street the courier is on. */
export const isCoarse = (accuracy) => accuracy > COARSE_METERS;

export const pointOf = (place) => (place ? { lat: place.lat, lon: place.lon } : null);

export const guestPoint = (order) => ({ lat: order.guestLat, lon: order.guestLon });

export const boundsOf = (points) =>
  points.reduce(
    (box, { lat, lon }) => ({
      south: Math.min(box.south, lat),
      west: Math.min(box.west, lon),
      north: Math.max(box.north, lat),
      east: Math.max(box.east, lon),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );

export const centreOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const isInside = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

/** The point itself, or the middle of the area if the point lies outside it. */
export function placeInside(area, point) {
  if (isInside(area, point)) return point;
  return { ...point, ...centreOf(area) };
}

/** A failed fix or address look-up gives 0,0, which is in the ocean. */
export const isAtZero = ({ lat, lon }) => lat === 0 && lon === 0;
