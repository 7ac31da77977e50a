import assert from 'node:assert/strict';
import { eventually } from '../../server/test/support/waiting.js';
import { orderAt } from './fleet.js';
import { openScene } from './scene.js';

export const cardOf = (phone, order) => phone.byId(`order-${order.id}`);

export const listShows = (phone, orders) =>
  eventually(async () => {
    const shown = await phone
      .byId(/^order-/)
      .evaluateAll((cards) => cards.map((card) => card.dataset.testid));
    assert.deepEqual(
      shown,
      orders.map(({ id }) => `order-${id}`),
    );
  });

export async function choosing(t, options, serverOptions) {
  const scene = await openScene(t, serverOptions);
  const worker = await scene.workingCourier(options);
  await worker.phone.tap('tab-available');
  return { ...scene, ...worker };
}

export async function publishAtDistances(server, count) {
  const orders = [];
  for (let index = 0; index < count; index += 1) orders.push(await orderAt(server, 500 + index * 50, 1500));
  return orders;
}
