import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { setOfferAside } from '../../store/offers/choices';
import { selectChosenOffers, selectOffersState, selectSetAsideOffers } from '../../store/offers/selectors';
import { selectChoices } from '../../store/offers/slice';
import { selectOwnCopies } from '../../store/orders/selectors';

const WITHOUT_LIST = ['presenceOff', 'offline', 'locationNeeded', 'locating'];
const idsOf = (orders) => orders.map((order) => order.id);

export const useHasOfferList = () => useSelector((state) => !WITHOUT_LIST.includes(selectOffersState(state)));
export const useOffersState = () => useSelector(selectOffersState);
export const useSetAsideCount = () => useSelector((state) => selectSetAsideOffers(state).length);

/** The chosen offers or those set aside, and the ids that the courier has moved out of that list. */
export function useOffers(showingSetAside) {
  const offers = useSelector(showingSetAside ? selectSetAsideOffers : selectChosenOffers);
  const dismissed = useSelector((state) => {
    const moved = showingSetAside ? idsOf(selectChosenOffers(state)) : selectChoices(state).setAside;
    return [...moved, ...idsOf(selectOwnCopies(state))];
  }, shallowEqual);
  return { offers, dismissed };
}

export const useGoneReason = (orderId) => useSelector((state) => state.orders.gone[orderId]?.reason);

export function useSetAside() {
  const dispatch = useDispatch();
  return (orderId, aside) => dispatch(setOfferAside(orderId, aside));
}
