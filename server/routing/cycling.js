const KINDS = {
  major: ['trunk', 'primary', 'secondary', 'tertiary'].flatMap((road) => [road, `${road}_link`]),
  minor: ['residential', 'unclassified', 'living_street', 'service', 'road', 'pedestrian'],
  path: ['cycleway', 'path', 'track', 'footway', 'bridleway'],
};
const KIND_OF_HIGHWAY = new Map(
  Object.entries(KINDS).flatMap(([kind, highways]) => highways.map((highway) => [highway, kind])),
);
/** Ways on which a bicycle is pushed, unless a sign allows riding. */
const FOR_WALKING = ['footway', 'pedestrian', 'bridleway'];
const ALLOWED = ['yes', 'designated', 'permissive', 'destination', 'delivery', 'official'];
const FORBIDDEN = ['no', 'private', 'agricultural', 'forestry', 'military', 'emergency', 'permit'];
const ON_FOOT_ONLY = ['dismount', 'use_sidepath'];
const ONE_WAY = { yes: 'forward', true: 'forward', 1: 'forward', '-1': 'backward', reverse: 'backward' };
const CYCLE_LANES = ['cycleway', 'cycleway:left', 'cycleway:right', 'cycleway:both'];
const TOO_NARROW = ['stile', 'turnstile', 'full-height_turnstile', 'kissing_gate', 'fence', 'wall'];

/** The drawing's kinds of street, biggest first. */
export const STREET_KINDS = Object.keys(KINDS);

/** A value may be a list, such as `agricultural;forestry`. */
const forbids = (access) => access?.split(';').every((each) => FORBIDDEN.includes(each.trim()));
const isLane = (value) => ['lane', 'track'].includes(value);

/** Whether a one-way street has room for bicycles that come the other way. */
const hasContraflow = (tags) =>
  isLane(tags['cycleway:both']) ||
  CYCLE_LANES.some((key) => tags[key]?.startsWith('opposite')) ||
  CYCLE_LANES.some((key) => isLane(tags[key]) && ['no', '-1'].includes(tags[`${key}:oneway`]));

function goesWithTraffic(tags, direction) {
  const implied = ['roundabout', 'circular'].includes(tags.junction) ? 'yes' : 'no';
  const oneway = tags['oneway:bicycle'] ?? (hasContraflow(tags) ? 'no' : (tags.oneway ?? implied));
  return (ONE_WAY[oneway] ?? direction) === direction;
}

/** How a courier goes along a way in `direction`: ride, push or closed. */
function modeOn(tags, direction) {
  const signed = tags[`bicycle:${direction}`];
  if (ALLOWED.includes(signed)) return 'ride';

  const forWalking = FOR_WALKING.includes(tags.highway);
  const open = ALLOWED.includes(tags.bicycle);
  if (!open && (tags.motorroad === 'yes' || (forbids(tags.bicycle) && !forWalking))) return 'closed';

  const barred = (access) => forbids(access) || ON_FOOT_ONLY.includes(access);
  const mayRide = open || !(forWalking || barred(tags.bicycle ?? tags.vehicle ?? tags.access));
  if (mayRide && !barred(signed) && goesWithTraffic(tags, direction)) return 'ride';
  const mayWalk = tags.bicycle === 'dismount' || !forbids(tags.foot ?? (open ? 'yes' : tags.access));
  return mayWalk ? 'push' : 'closed';
}

/**
 * What an OpenStreetMap way is to a courier: how they go `forward` and `backward` along it, its `kind` for
 * drawing (null for pavements and the like), and whether doors open onto it. Null for what isn't a street.
 */
export function classifyWay(tags) {
  const kind = KIND_OF_HIGHWAY.get(tags.highway);
  if (!kind) return null;
  const [forward, backward] = [modeOn(tags, 'forward'), modeOn(tags, 'backward')];
  const isRoad = kind !== 'path' && tags.highway !== 'service';
  const drawn = tags.area !== 'yes' && (isRoad || forward === 'ride' || backward === 'ride');
  const hasDoors = tags.tunnel !== 'yes' && (forward !== 'closed' || backward !== 'closed');
  return { forward, backward, kind: drawn ? kind : null, hasDoors };
}

/** Whether a node is a barrier that a courier with a bicycle can't pass. */
export function isClosedBarrier(tags) {
  if (!tags.barrier) return false;
  if (tags.locked === 'yes' || forbids(tags.bicycle)) return true;
  if (ALLOWED.includes(tags.bicycle) || tags.bicycle === 'dismount') return false;
  return TOO_NARROW.includes(tags.barrier) || Boolean(forbids(tags.foot ?? tags.access));
}
