import { VENUE_TYPES } from '@courier-delivery/rules';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { changeChoices, setOfferAside } from '../../store/orders/offerChoices';
import { selectChoices } from '../../store/state/offers';
import {
  selectChosenOffers,
  selectOffersState,
  selectSetAsideOffers,
  SORTS,
} from '../../store/state/offerSelectors';
import { selectOwnCopies } from '../../store/state/orderSelectors';
import { toggled } from '../../utils/toggled';

const WITHOUT_LIST = ['presenceOff', 'offline', 'locationNeeded', 'locating'];
const idsOf = (orders) => orders.map((order) => order.id);

export const useHasOfferList = () => useSelector((state) => !WITHOUT_LIST.includes(selectOffersState(state)));
export const useOffersState = () => useSelector(selectOffersState);
export const useSetAsideCount = () => useSelector((state) => selectSetAsideOffers(state).length);

/** The chosen offers or those set aside, and the ids that the courier has moved out of that list. */
export function useOffers(showingSetAside) {
  const offers = useSelector(showingSetAside ? selectSetAsideOffers : selectChosenOffers);
  const movedOut = useSelector((state) => {
    const moved = showingSetAside ? idsOf(selectChosenOffers(state)) : selectChoices(state).setAside;
    return [...moved, ...idsOf(selectOwnCopies(state))];
  }, shallowEqual);
  return { offers, movedOut };
}

export const useGoneReason = (orderId) => useSelector((state) => state.orders.gone[orderId]?.reason);

export function useSetAside() {
  const dispatch = useDispatch();
  return (orderId, aside) => dispatch(setOfferAside(orderId, aside));
}

export function useOfferChoices() {
  const dispatch = useDispatch();
  const { sort, venueTypes } = useSelector(selectChoices);
  return {
    sorts: SORTS,
    sort,
    venueTypes,
    chooseSort: (chosen) => dispatch(changeChoices({ sort: chosen })),
    toggleVenueType: (type) => dispatch(changeChoices({ venueTypes: toggled(venueTypes, type) })),
    clearFilters: () => dispatch(changeChoices({ venueTypes: VENUE_TYPES })),
  };
}
