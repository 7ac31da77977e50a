import { toggled } from '../../utils/toggled.js';
import { accountThunk } from '../accountThunk.js';
import { isSaved } from '../storage/isSaved.js';
import { selectCheck } from './selectors.js';
import { checkChanged } from './slice.js';

const changeCheck = (orderId, change) =>
  accountThunk((scope) =>
    scope.inTurn(async () => {
      const before = selectCheck(scope.getState(), orderId);
      const check = { ...before, ...change(before) };
      if (await isSaved(scope.account.shelf.put('check', orderId, check), scope)) {
        scope.dispatch(checkChanged({ orderId, check }));
      }
    }),
  );

export const toggleItem = (orderId, itemId) =>
  changeCheck(orderId, ({ checkedItemIds }) => ({ checkedItemIds: toggled(checkedItemIds, itemId) }));

export const togglePackageIntact = (orderId) =>
  changeCheck(orderId, ({ packageIntact }) => ({ packageIntact: !packageIntact }));
