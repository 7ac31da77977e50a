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

/** How far the middle of a box lies outside an area. */
function overhang(box, area) {
  const x = Math.abs(box.x - area.x) - area.width / 2;
  const y = Math.abs(box.y - area.y) - area.height / 2;
  return Math.max(0, x, y);
}

/** A pin would rather move this many pixels further than hang one pixel out of the room. */
const OVERHANG_COST = 10;

function nearestFreePlace(box, placed, area) {
  function cost(place) {
    const distance = Math.hypot(place.x - box.x, place.y - box.y);
    return area ? distance + OVERHANG_COST * overhang(place, area) : distance;
  }
  const isFree = (place) => !placed.some((other) => overlap(place, other));
  if (isFree(box)) return box;
  const freePlaces = placed.flatMap((other) => placesBeside(other, box)).filter(isFree);
  return freePlaces.sort((a, b) => cost(a) - cost(b))[0];
}

/**
 * The pins, each moved just far enough at this zoom to hide none of those before it. If they can, they stay in
 * `room`, which is the part of the map that nothing covers: its `width` and `height` around a `point`.
 */
export function spreadPins(pins, zoom, room) {
  const scale = pixelsPerDegree(pins[0].point.lat, zoom);
  const boxAt = ({ lat, lon }, { width, height }) => ({
    x: lon * scale.east,
    y: lat * scale.north,
    width,
    height,
  });
  const area = room && boxAt(room.point, room);
  const placed = [];
  return pins.map((pin) => {
    const box = boxAt(pin.point, pinSize(pin));
    const free = nearestFreePlace(box, placed, area);
    placed.push(free);
    return free === box ? pin : { ...pin, point: { lat: free.y / scale.north, lon: free.x / scale.east } };
  });
}
