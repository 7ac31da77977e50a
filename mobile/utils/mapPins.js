/** The size of a pin with its border, in density-independent pixels. */
export function pinSize({ label }) {
  if (!label) return { width: 22, height: 22 };
  return { width: 28 + 7 * (label.length - 1), height: 28 };
}

/** Google's map and Leaflet both draw the world 256 pixels wide at zoom 0. */
function pixelsPerDegree(lat, zoom) {
  const east = (256 * 2 ** zoom) / 360;
  return { east, north: east / Math.cos((lat * Math.PI) / 180) };
}

const METERS_PER_DEGREE = 111_320;

export const metersPerPixel = (lat, zoom) => METERS_PER_DEGREE / pixelsPerDegree(lat, zoom).north;

/** Pins may touch by this much, which hides only their white borders. */
const TOUCH = 2;

function overlap(a, b) {
  const apartX = Math.abs(a.x - b.x) + TOUCH >= (a.width + b.width) / 2;
  const apartY = Math.abs(a.y - b.y) + TOUCH >= (a.height + b.height) / 2;
  return !apartX && !apartY;
}

function placesBeside(other, box) {
  const dx = (box.width + other.width) / 2;
  const dy = (box.height + other.height) / 2;
  return [
    { ...box, x: other.x + dx },
    { ...box, x: other.x - dx },
    { ...box, y: other.y + dy },
    { ...box, y: other.y - dy },
  ];
}

function nearestFreePlace(box, placed) {
  const distance = ({ x, y }) => Math.hypot(x - box.x, y - box.y);
  const [nearest] = [box, ...placed.flatMap((other) => placesBeside(other, box))]
    .filter((place) => !placed.some((other) => overlap(place, other)))
    .sort((a, b) => distance(a) - distance(b));
  return nearest;
}

/** The pins, each moved just far enough at this zoom to hide none of those before it. */
export function spreadPins(pins, zoom) {
  const scale = pixelsPerDegree(pins[0].point.lat, zoom);
  const placed = [];
  return pins.map((pin) => {
    const box = { x: pin.point.lon * scale.east, y: pin.point.lat * scale.north, ...pinSize(pin) };
    const free = nearestFreePlace(box, placed);
    placed.push(free);
    return free === box ? pin : { ...pin, point: { lat: free.y / scale.north, lon: free.x / scale.east } };
  });
}
