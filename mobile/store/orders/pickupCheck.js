import { toggled } from '../../utils/toggled.js';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { checkChanged } from '../state/orders.js';
import { selectCheck } from '../state/orderSelectors.js';

const changeCheck = (orderId, change) =>
  accountThunk((scope) =>
    scope.inDiskQueue(async () => {
      const before = selectCheck(scope.getState(), orderId);
      const check = { ...before, ...change(before) };
      if (await isSaved(scope.account.records.put('check', orderId, check), scope)) {
        scope.dispatch(checkChanged({ orderId, check }));
      }
    }),
  );

export const toggleItem = (orderId, itemId) =>
  changeCheck(orderId, ({ checkedItemIds }) => ({ checkedItemIds: toggled(checkedItemIds, itemId) }));

export const togglePackageIntact = (orderId) =>
  changeCheck(orderId, ({ packageIntact }) => ({ packageIntact: !packageIntact }));
