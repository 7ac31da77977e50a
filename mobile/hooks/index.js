export * from './account';
export * from './common';
export * from './delivery';
export * from './history/useEarnings';
export * from './history/useSchedule';
export * from './offers';
export * from './orders/useOrders';
export * from './reports/useReportForm';
