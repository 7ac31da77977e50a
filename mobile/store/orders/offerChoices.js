import { MAX_OFFERS_LISTED } from '@courier-delivery/rules';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { choicesChanged, selectChoices } from '../state/offers.js';
import { refreshOffers } from '../sync/refresh.js';

export const changeChoices = (change) =>
  accountThunk((scope) => {
    scope.dispatch(choicesChanged(change));
    const choices = selectChoices(scope.getState());
    if (change.venueTypes) scope.dispatch(refreshOffers());
    return scope.inDiskQueue(() => isSaved(scope.account.records.put('choices', 'offers', choices), scope));
  });

/** Only ids are remembered, and only as many as a list can hold. */
export const setOfferAside = (orderId, aside) => (dispatch, getState) => {
  const others = selectChoices(getState()).setAside.filter((id) => id !== orderId);
  const setAside = aside ? [...others, orderId].slice(-MAX_OFFERS_LISTED) : others;
  return dispatch(changeChoices({ setAside }));
};
