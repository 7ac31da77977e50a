import { sortOffers, VENUE_TYPES } from '@courier-delivery/rules';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { changeChoices, setOfferAside } from '../../store/orders/offerChoices';
import { selectChoices, selectOffersOutdated, selectSort } from '../../store/state/offers';
import {
  selectChosenOffers,
  selectKnownOffers,
  selectOffersState,
  selectSetAsideOffers,
  selectVenueTypes,
} from '../../store/state/offerSelectors';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { toggled } from '../../utils/toggled';
import { assessOnce } from './useAssessment';
import { useJudgedOffers } from './useJudgedOffers';

const STATES_WITHOUT_LIST = ['presenceOff', 'locationNeeded', 'locating'];

const idsOf = (orders) => orders.map((order) => order.id);

/** Whether there is a list, the `state` that says why it is missing or would be empty, and how many are set aside. */
export function useOfferListState() {
  const state = useSelector(selectOffersState);
  const setAsideCount = useSelector((all) => selectSetAsideOffers(all).length);
  return { state, hasList: !STATES_WITHOUT_LIST.includes(state), setAsideCount };
}

/** The ids that the courier has moved out of the list on show. */
function selectMovedOut(state, { showingSetAside, focused }) {
  const moved = showingSetAside ? idsOf(selectKnownOffers(state)) : selectChoices(state).setAside;
  // An offer that was just taken leaves while its own screen covers the list.
  return focused ? moved : [...moved, ...idsOf(selectActiveOrders(state))];
}

/**
 * The chosen `offers`, or those set aside, in the courier's sort, with the `trip` that they were judged against.
 * `whyOutdated` is offline or failed while they may be wrong, and else null.
 */
export function useOffers(showingSetAside) {
  const focused = useIsFocused();
  const sort = useSelector(selectSort);
  const latest = useSelector(showingSetAside ? selectSetAsideOffers : selectChosenOffers);
  const movedOut = useSelector((state) => selectMovedOut(state, { showingSetAside, focused }), shallowEqual);
  const whyOutdated = useSelector((state) => (selectOffersOutdated(state) ? state.offers.status : null));

  const { offers: unsorted, trip } = useJudgedOffers(latest, { covered: !focused });
  const assessed = unsorted.map((offer) => assessOnce(offer, trip));
  const offers = sortOffers(assessed, sort).map(({ offer }) => offer);
  return { offers, trip, movedOut, whyOutdated };
}

/** Why an offer has left the list: taken, cancelled, yours or other. */
export function useGoneReason(orderId) {
  return useSelector(({ orders }) => {
    const order = orders.byId[orderId];
    if (order?.courierId) return order.status === 'cancelled' ? 'cancelled' : 'yours';
    const reason = orders.gone[orderId]?.reason;
    return reason === 'taken' || reason === 'cancelled' ? reason : 'other';
  });
}

export function useOfferChoices() {
  const dispatch = useDispatch();
  const sort = useSelector(selectSort);
  const venueTypes = useSelector(selectVenueTypes);
  return {
    sort,
    venueTypes,
    chooseSort: (chosen) => dispatch(changeChoices({ sort: chosen })),
    toggleVenueType: (type) => dispatch(changeChoices({ venueTypes: toggled(venueTypes, type) })),
    clearFilters: () => dispatch(changeChoices({ venueTypes: VENUE_TYPES })),
    moveAside: (orderId, aside) => dispatch(setOfferAside(orderId, aside)),
  };
}
