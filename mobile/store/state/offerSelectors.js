import { MAX_OFFERS_LISTED, metersBetween } from '@courier-delivery/rules';
import { selectPosition } from './device.js';
import { listSelector } from './listSelector.js';
import { selectChoices } from './offers.js';

export const selectVenueTypes = (state) => selectChoices(state).venueTypes;
const selectSetAsideIds = (state) => selectChoices(state).setAside;

export const selectKnownOffers = listSelector([(state) => state.orders.byId], (byId) =>
  Object.values(byId).filter((order) => order.status === 'available'),
);

const selectWantedOffers = listSelector([selectKnownOffers, selectVenueTypes], (offers, types) =>
  offers.filter((offer) => types.includes(offer.venue.type)),
);

/** The nearest that pass the filter and aren't set aside, nearest first as the crow flies. */
export const selectChosenOffers = listSelector(
  [selectWantedOffers, selectSetAsideIds, selectPosition],
  (offers, setAside, from) =>
    (from ? offers : [])
      .map((offer) => ({ offer, meters: metersBetween(from, offer.venue) }))
      .sort((a, b) => a.meters - b.meters)
      .slice(0, MAX_OFFERS_LISTED)
      .map(({ offer }) => offer)
      .filter(({ id }) => !setAside.includes(id)),
);

export const selectSetAsideOffers = listSelector([selectKnownOffers, selectSetAsideIds], (offers, setAside) =>
  offers.filter((offer) => setAside.includes(offer.id)),
);

/** Offers beyond the listed ones can move up, and a flood of new ones is cut back to the nearest. */
export function selectNeedsRefill(state) {
  const wanted = selectWantedOffers(state).length;
  const hidden = selectKnownOffers(state).length - wanted;
  const flooded = Math.max(wanted, hidden) > 2 * MAX_OFFERS_LISTED;
  return flooded || (state.offers.cutShort && wanted < MAX_OFFERS_LISTED);
}

/** Why the Available list can't be shown, or why it would be empty if it is. */
export function selectOffersState(state) {
  const { session, device, offers } = state;
  if (session.presence === null) return 'presenceOff';
  if (device.locationDenied) return 'locationNeeded';
  if (device.offline) return 'offline';
  if (!device.position) return 'locating';
  if (offers.status !== 'ready') return offers.status === 'failed' ? 'failed' : 'loading';
  if (offers.listedTypes.join() !== selectVenueTypes(state).join()) return 'loading';
  const nearby = selectKnownOffers(state).length;
  if (nearby === 0) return 'empty';
  return selectSetAsideOffers(state).length === nearby ? 'allSetAside' : 'filtered';
}
