/**
 * What the guest is told beyond the order's stage. The first row that holds decides, and with none the stage
 * speaks for itself. The facts are gathered in tracking.js and progress.js, and the words are in words.js.
 */
const TABLE = [
  // Nobody holds the order yet.
  ['no_courier_yet', ({ isStranded }) => isStranded],
  ['finding_new_courier', ({ isUntaken, needsNewCourier }) => isUntaken && needsNewCourier],
  ['being_prepared', ({ isUntaken, isReady }) => isUntaken && !isReady],

  // A long silence is always told. So is a short one that leaves the page with nothing true to say.
  ['no_news', ({ isLongSilent }) => isLongSilent],
  ['courier_left', ({ hasLeftDoor }) => hasLeftDoor],
  ['no_news', ({ isSilent, isOverdue, isHeldUp }) => isSilent && (isOverdue || isHeldUp)],

  // An arrival at the door has been confirmed.
  ['coming_back', ({ isComingBack }) => isComingBack],
  ['guest_unreachable', ({ status, isHeldUp }) => status === 'at_guest' && isHeldUp],

  // A wait has its reason.
  ['waiting_for_venue', ({ status, isReady }) => ['accepted', 'at_venue'].includes(status) && !isReady],
  [
    'waiting_for_venue',
    ({ status, isHeldUp, isAtOwnStop }) => status === 'at_venue' && isHeldUp && isAtOwnStop,
  ],
  ['other_pickup', ({ waitsForOtherPickup }) => waitsForOtherPickup],
  ['to_be_collected', ({ isBagLeft }) => isBagLeft],
];

export const SITUATIONS = [...new Set(TABLE.map(([situation]) => situation))];

export function situationOf(facts) {
  const row = TABLE.find(([, holds]) => holds(facts));
  return row ? row[0] : null;
}
