import { memo } from 'react';

/** For a component that shows only what never changes in an order, such as its hundred items. */
export const perOrder = (Component) => memo(Component, (before, after) => before.order.id === after.order.id);
