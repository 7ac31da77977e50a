import { account } from './es/account.js';
import { common } from './es/common.js';
import { delivery } from './es/delivery.js';
import { duty } from './es/duty.js';
import { map } from './es/map.js';
import { notices } from './es/notices.js';
import { offers } from './es/offers.js';
import { reports } from './es/reports.js';

export const es = {
  ...account,
  ...common,
  ...delivery,
  ...duty,
  ...map,
  ...notices,
  ...offers,
  ...reports,
};
