import { MAX_OFFERS_LISTED } from '@courier-delivery/rules';
import { accountThunk } from '../accountThunk.js';
import { isSaved } from '../storage/isSaved.js';
import { choicesChanged, selectChoices } from './slice.js';

export const changeChoices = (change) =>
  accountThunk((scope) => {
    scope.dispatch(choicesChanged(change));
    const choices = selectChoices(scope.getState());
    return scope.inTurn(() => isSaved(scope.account.shelf.put('choices', 'offers', choices), scope));
  });

/** Only ids are remembered, and only as many as a list can hold. */
export const setOfferAside = (orderId, aside) => (dispatch, getState) => {
  const others = selectChoices(getState()).setAside.filter((id) => id !== orderId);
  return dispatch(
    changeChoices({ setAside: aside ? [...others, orderId].slice(-MAX_OFFERS_LISTED) : others }),
  );
};
