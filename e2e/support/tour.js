import { en } from '../../mobile/locales/en.js';
import { es } from '../../mobile/locales/es.js';
import { guestPoint } from '../../rules/index.js';
import { offset } from '../../server/common/geo.js';
import { CENTRE } from '../../server/test/support/testServer.js';
import { onDuty } from './fleet.js';

const TEXTS = { en, es };
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const near = (northward, eastward) => offset(CENTRE, northward, eastward);

const GROCERIES = [
  { name: 'Oat milk 1 l', quantity: 2, weightKg: 1.03, fragile: false },
  { name: 'Free-range eggs, box of 10', quantity: 1, weightKg: 0.65, fragile: true },
  { name: 'Sparkling water 6 × 1.5 l', quantity: 1, weightKg: 9.2, fragile: false },
];
const DINNER = [
  { name: 'Tonkotsu ramen', quantity: 2, weightKg: 0.7, fragile: false },
  { name: 'Gyoza', quantity: 1, weightKg: 0.2, fragile: false },
];
const FLOWERS = [{ name: 'Tulips, bunch of 20', quantity: 1, weightKg: 0.8, fragile: true }];

const ORDERS = {
  groceries: {
    venue: { type: 'dark_store', name: 'Swift Pantry', address: '4 Foundry Lane', ...near(120, 180) },
    guest: { label: 'Maya', address: '27 Orchard Street', ...near(800, 50) },
    payout: '7.40',
    items: GROCERIES,
  },
  dinner: {
    venue: { type: 'restaurant', name: 'Ramen Corner', address: '18 Market Street', ...near(330, 520) },
    guest: { label: 'Jonas', address: '9 Harbour Road', ...near(750, -450) },
    payout: '6.20',
    items: DINNER,
    readyInMinutes: 4,
  },
  flowers: {
    venue: {
      type: 'shop',
      name: 'The Old Harbour Flower and Gift Shop',
      address: '2 Quay Road',
      ...near(620, 480),
    },
    guest: { label: 'Aino', address: '112 Observatory Hill Avenue', ...near(300, -800) },
    payout: '8.90',
    items: FLOWERS,
    readyInMinutes: 9,
  },
  farAway: {
    venue: { type: 'restaurant', name: 'Noodle Yard', address: '40 Mill Lane', ...near(-900, -700) },
    guest: { label: 'Leo', address: '3 Beacon Street', ...near(1100, 1100) },
    payout: '5.10',
    items: DINNER,
  },
};

async function publishOrders(server) {
  const orders = {};
  for (const [name, { venue, guest, payout, items, readyInMinutes }] of Object.entries(ORDERS)) {
    const { id: venueId } = await server.createVenue({ ...venue, phone: '+1 202 555 0110' });
    orders[name] = await server.createOrder({
      venueId,
      guestLabel: guest.label,
      guestAddress: guest.address,
      guestLat: guest.lat,
      guestLon: guest.lon,
      guestPhone: '+1 202 555 0143',
      guestNote: 'Door code 4821, third floor',
      payout,
      items,
      readyAt: readyInMinutes ? new Date(server.clock.now() + readyInMinutes * MINUTE) : null,
    });
  }
  return orders;
}

async function publishShifts(server, courier) {
  const thisHour = Math.floor(server.clock.now() / HOUR) * HOUR;
  for (const days of [0, 2, 3, 7]) {
    const startAt = thisHour + days * 24 * HOUR;
    await server.dispatch('POST', '/dispatch/shifts', {
      courierId: courier.id,
      zoneId: 'centre',
      startAt: new Date(startAt),
      endAt: new Date(startAt + 6 * HOUR),
    });
  }
}

/** The phone's moves, with those that depend on the language. */
function speaking(phone, texts) {
  return {
    ...phone,
    back: () => phone.button(texts.common.back).click(),
    dismiss: () => phone.button(texts.common.dismiss).first().click(),
    press: (label) => phone.byId('step-button').filter({ hasText: label }).click(),
    async beginReport(reason) {
      await phone.button(texts.report.title).click();
      await phone.page.getByRole('radio', { name: texts.report.reason[reason] }).click();
    },
  };
}

async function startShift({ phone, texts, courier, orders, visit }) {
  await phone.submitSignIn({ ...courier, password: 'not this one' });
  await phone.sees(texts.signIn.incorrect);
  await visit('sign-in');
  await phone.signIn(courier);
  await phone.sees(texts.state.presenceOff.title);
  await visit('presence-off');
  await phone.tap('presence-on');
  await phone.byId(`order-${orders.groceries.id}`).waitFor();
  await visit('available');
  await phone.tap('sort-and-filter');
  await visit('sort-and-filter');
  await phone.button(texts.common.done).click();
}

async function takeThreeOrders({ server, phone, texts, orders, visit }) {
  async function take(order) {
    await phone.press(texts.step.accepted);
    await phone.byId('just-taken').filter({ hasText: order.code }).waitFor();
  }

  await phone.tapCard(orders.groceries);
  await phone.sees(texts.rate.show);
  await visit('offer');
  await take(orders.groceries);
  await visit('accepted');
  await phone.back();
  const rival = await onDuty(server);
  await rival.take(orders.farAway);
  await visit('available-with-order-in-hand');

  for (const order of [orders.dinner, orders.flowers]) {
    await phone.open(order, 'available');
    await take(order);
  }
  await visit('trip');
  await phone.button(texts.map.route).click();
  await visit('route');
  await phone.back();
  await phone.open(orders.flowers);
  await visit('out-of-sequence');
}

async function collectGroceries({ phone, texts, orders: { groceries }, visit }) {
  await phone.moveTo(groceries.venue);
  await phone.open(groceries);
  await phone.press(texts.step.at_venue);
  await phone.sees(texts.step.check);
  await visit('at-venue');
  await phone.press(texts.step.check);
  await phone.tap(`check-item-${groceries.items[0].id}`);
  await visit('pickup-check');

  await phone.beginReport('missing_item');
  await phone.byId('comment').fill('The eggs are out of stock.');
  await visit('report-form');
  await phone.tap('save-report');
  await phone.sees(texts.report.sent);
  await visit('reports');
  await phone.back();
  await phone.press(texts.step.picked_up);
  await phone.byId('countdown').waitFor();
}

async function waitForFlowers({ phone, texts, orders: { flowers }, visit }) {
  await phone.moveTo(flowers.venue);
  await phone.open(flowers);
  await phone.press(texts.step.at_venue);
  await phone.press(texts.step.check);
  await phone.sees(texts.pickup.notReady);
  await visit('bag-not-ready');
  await phone.back();
}

async function deliverGroceries({ server, phone, texts, orders: { groceries }, visit }) {
  await phone.open(groceries);
  await phone.tap('do-first');
  await server.dispatch('PATCH', `/dispatch/orders/${groceries.id}`, {
    guestAddress: '27 Orchard Street, flat 9',
  });
  await phone.sees(/flat 9/);
  await visit('corrected');
  await phone.dismiss();

  await phone.context.setOffline(true);
  await phone.press(texts.step.at_guest);
  await phone.byId('undo').waitFor();
  await visit('undo');
  await phone.moveTo(guestPoint(groceries));
  await phone.byId('undo').waitFor({ state: 'detached' });
  await visit('at-guest-offline');
  await phone.context.setOffline(false);
  await phone.byId('event-at_guest').getByText(texts.detail.sent).waitFor();
  await visit('at-guest');

  await phone.beginReport('guest_unreachable');
  await phone.tap('save-report');
  await phone.back();
  await phone.sees(texts.unreachable.advice);
  await visit('guest-unreachable');
  await phone.tap('next-stop');
  await phone.open(groceries);
  await phone.sees(texts.trip.goBack);
  await visit('door-left');

  await phone.press(texts.step.delivered);
  await phone.sees(texts.detail.earned);
  await visit('delivered-unsent');
  await phone.byId('outcome').getByText(texts.detail.sent).waitFor();
  await visit('delivered');
}

async function loseOrders({ server, phone, texts, courier, orders: { dinner, flowers }, visit }) {
  const cancel = (order) => server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  const assigned = await server.createOrder({ courierId: courier.id });
  await phone.back();
  await phone.sees(texts.notice.assigned);
  await visit('assigned');
  await phone.dismiss();

  await phone.open(dinner);
  for (const status of ['at_venue', 'picked_up']) {
    await server.dispatch('POST', `/dispatch/orders/${dinner.id}/status`, { status });
  }
  const cancelled = [flowers, assigned, dinner];
  for (const order of cancelled) await cancel(order);
  await phone.sees(texts.goodsBack.done);
  await visit('cancelled');
  for (let left = cancelled.length; left > 0; left -= 1) await phone.dismiss();
  await server.dispatch('POST', `/dispatch/orders/${dinner.id}/settle`, { amount: '3.00' });
  await phone.back();
  await visit('return-to-venue');
}

async function endShift({ server, phone, texts, visit }) {
  await server.createOrder();
  await phone.tap('tab-available');
  await phone.byId(/^order-/).waitFor();
  await phone.context.setOffline(true);
  await phone.sees(texts.offers.outdated);
  await visit('available-offline');
  await phone.context.setOffline(false);

  await phone.tap('tab-schedule');
  await phone.sees(texts.schedule.logged);
  await visit('schedule');
  await phone.tap('tab-earnings');
  await phone.byId('week-totals').waitFor();
  await visit('earnings');
  await phone.tap('tab-settings');
  await visit('settings');
  await phone.context.setOffline(true);
  await phone.tap('sign-out');
  await phone.sees(texts.settings.signOutTitle);
  await visit('sign-out-warning');
}

/** Walks every screen and its main states, and awaits `visit(name)` at each. */
export async function tour({ server, phone, language, visit }) {
  const texts = TEXTS[language];
  const courier = await server.createCourier({ displayName: 'Sam Rivera' });
  const orders = await publishOrders(server);
  await publishShifts(server, courier);
  const day = { server, phone: speaking(phone, texts), texts, courier, orders, visit };

  await startShift(day);
  await takeThreeOrders(day);
  await collectGroceries(day);
  await waitForFlowers(day);
  await deliverGroceries(day);
  await loseOrders(day);
  await endShift(day);
}
