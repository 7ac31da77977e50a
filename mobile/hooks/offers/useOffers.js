import { VENUE_TYPES } from '@courier-delivery/rules';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { changeChoices, setOfferAside } from '../../store/orders/offerChoices';
import { selectChoices, selectOffersOutdated } from '../../store/state/offers';
import {
  selectChosenOffers,
  selectKnownOffers,
  selectOffersState,
  selectSetAsideOffers,
} from '../../store/state/offerSelectors';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { toggled } from '../../utils/toggled';
import { useActions } from '../common/useActions';
import { useSorted } from './useOfferAssessment';

const WITHOUT_LIST = ['presenceOff', 'locationNeeded', 'locating'];
const idsOf = (orders) => orders.map((order) => order.id);

export const useHasOfferList = () => useSelector((state) => !WITHOUT_LIST.includes(selectOffersState(state)));
export const useOffersState = () => useSelector(selectOffersState);
export const useSetAsideCount = () => useSelector((state) => selectSetAsideOffers(state).length);

/** Why the offers on show may be wrong: offline or failed. Null while they are live. */
export const useWhyOutdated = () =>
  useSelector((state) => (selectOffersOutdated(state) ? state.offers.status : null));

/** The chosen offers or those set aside, and the ids that the courier has moved out of that list. */
export function useOffers(showingSetAside) {
  const { sort, setAside } = useSelector(selectChoices);
  const focused = useIsFocused();
  const offers = useSorted(useSelector(showingSetAside ? selectSetAsideOffers : selectChosenOffers), sort);
  const movedOut = useSelector((state) => {
    const moved = showingSetAside ? idsOf(selectKnownOffers(state)) : setAside;
    // An offer that was just taken leaves while its own screen covers the list.
    return focused ? moved : [...moved, ...idsOf(selectActiveOrders(state))];
  }, shallowEqual);
  return { offers, movedOut };
}

/** Why an offer has left the list: taken, cancelled, yours or other. */
export const useGoneReason = (orderId) =>
  useSelector(({ orders: { byId, gone } }) => {
    if (byId[orderId]?.courierId) return byId[orderId].status === 'cancelled' ? 'cancelled' : 'yours';
    return ['taken', 'cancelled'].includes(gone[orderId]?.reason) ? gone[orderId].reason : 'other';
  });

export const useSetAside = () => useActions(setOfferAside);

export function useOfferChoices() {
  const change = useActions(changeChoices);
  const { sort, venueTypes } = useSelector(selectChoices);
  return {
    sort,
    venueTypes,
    chooseSort: (chosen) => change({ sort: chosen }),
    toggleVenueType: (type) => change({ venueTypes: toggled(venueTypes, type) }),
    clearFilters: () => change({ venueTypes: VENUE_TYPES }),
  };
}
