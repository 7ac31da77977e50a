import { account } from './en/account.js';
import { common } from './en/common.js';
import { delivery } from './en/delivery.js';
import { duty } from './en/duty.js';
import { map } from './en/map.js';
import { notices } from './en/notices.js';
import { offers } from './en/offers.js';
import { reports } from './en/reports.js';

export const en = {
  ...account,
  ...common,
  ...delivery,
  ...duty,
  ...map,
  ...notices,
  ...offers,
  ...reports,
};
