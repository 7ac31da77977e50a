import { MAX_OFFERS_LISTED, offerFigures } from '@courier-delivery/rules';
import { selectPosition } from './device.js';
import { listSelector } from './listSelector.js';
import { selectChoices } from './offers.js';

/** Lower ranks first. Ties stay nearest first. */
const RANKS = {
  nearest: (figures) => figures.toVenueMeters,
  pay: (figures) => -figures.pay,
  payPerKm: (figures) => -figures.payPerKm,
};
export const SORTS = Object.keys(RANKS);

const sorted = (offers, from, sort) =>
  offers
    .map((offer) => ({ offer, rank: RANKS[sort](offerFigures(offer, from)) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ offer }) => offer);

export const selectKnownOffers = listSelector([(state) => state.orders.byId], (byId) =>
  Object.values(byId).filter((order) => order.status === 'available'),
);

const selectNearestOffers = listSelector([selectKnownOffers, selectPosition], (offers, from) =>
  from ? sorted(offers, from, 'nearest').slice(0, MAX_OFFERS_LISTED) : [],
);

export const selectChosenOffers = listSelector(
  [selectNearestOffers, selectChoices, selectPosition],
  (offers, { sort, venueTypes, setAside }, from) => {
    const wanted = offers.filter(
      (offer) => venueTypes.includes(offer.venue.type) && !setAside.includes(offer.id),
    );
    return sorted(wanted, from, sort);
  },
);

export const selectSetAsideOffers = listSelector(
  [selectNearestOffers, selectChoices],
  (offers, { setAside }) => offers.filter((offer) => setAside.includes(offer.id)),
);

/** Why the Available list can't be shown, or why it would be empty if it is. */
export function selectOffersState(state) {
  const { session, device, offers } = state;
  if (session.presence === null) return 'presenceOff';
  if (device.offline) return 'offline';
  if (device.locationDenied) return 'locationNeeded';
  if (!device.position) return 'locating';
  if (offers.status !== 'ready') return offers.status;
  const nearby = selectNearestOffers(state).length;
  if (nearby === 0) return 'empty';
  return selectSetAsideOffers(state).length === nearby ? 'allSetAside' : 'filtered';
}
