const KINDS = {
  major: [
    'trunk',
    'trunk_link',
    'primary',
    'primary_link',
    'secondary',
    'secondary_link',
    'tertiary',
    'tertiary_link',
  ],
  minor: ['residential', 'unclassified', 'living_street', 'service', 'road', 'pedestrian'],
  path: ['cycleway', 'path', 'track', 'footway', 'bridleway'],
};
const KIND_OF_HIGHWAY = new Map(
  Object.entries(KINDS).flatMap(([kind, highways]) => highways.map((highway) => [highway, kind])),
);
/** Ways that are closed to bicycles unless a sign opens them. */
const FOR_WALKING = ['footway', 'pedestrian', 'bridleway'];
const ALLOWED = ['yes', 'designated', 'permissive', 'destination'];
const FORBIDDEN = ['no', 'private', 'dismount', 'use_sidepath'];
const DIRECTIONS = { yes: 'forward', true: 'forward', 1: 'forward', '-1': 'backward', reverse: 'backward' };

function mayRide(tags) {
  if (ALLOWED.includes(tags.bicycle)) return true;
  const access = tags.bicycle ?? tags.vehicle ?? tags.access;
  return !FORBIDDEN.includes(access) && !FOR_WALKING.includes(tags.highway) && tags.motorroad !== 'yes';
}

function direction(tags) {
  const contraflow = ['cycleway', 'cycleway:left', 'cycleway:right'].some((key) =>
    tags[key]?.startsWith('opposite'),
  );
  const implied = tags.junction === 'roundabout' ? 'yes' : 'no';
  return DIRECTIONS[tags['oneway:bicycle'] ?? (contraflow ? 'no' : (tags.oneway ?? implied))] ?? 'both';
}

/**
 * What an OpenStreetMap way is to a cyclist: its `kind` for drawing, and `ride`, which is both, forward,
 * backward or none. Null for what isn't worth keeping, such as buildings and pavements.
 */
export function classifyWay(tags) {
  const kind = KIND_OF_HIGHWAY.get(tags.highway);
  if (!kind || tags.area === 'yes') return null;
  if (mayRide(tags)) return { kind, ride: direction(tags) };
  return kind === 'path' || tags.highway === 'service' ? null : { kind, ride: 'none' };
}
