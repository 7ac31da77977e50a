import { metersBetween } from '../../rules/index.js';

export const METERS_PER_DEGREE = metersBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** How much shorter a degree of longitude is than one of latitude, at `point`. */
export const longitudeScale = (point) => Math.cos((point.lat * Math.PI) / 180);

/** The point that lies the given metres north and east of `origin`. */
export const offset = (origin, north, east) => ({
  lat: origin.lat + north / METERS_PER_DEGREE,
  lon: origin.lon + east / METERS_PER_DEGREE / longitudeScale(origin),
});
