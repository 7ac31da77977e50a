import { en } from '../../mobile/locales/en.js';
import { es } from '../../mobile/locales/es.js';
import { guestPoint } from '../../rules/index.js';
import { CENTRE } from '../../server/test/support/testServer.js';
import { onDuty } from './fleet.js';

const TEXTS = { en, es };
const HOUR = 3_600_000;
const near = (northward, eastward) => ({
  lat: CENTRE.lat + northward / 111_195,
  lon: CENTRE.lon + eastward / 60_000,
});

const GROCERIES = [
  { name: 'Oat milk 1 l', quantity: 2, weightKg: 1.03, fragile: false },
  { name: 'Free-range eggs, box of 10', quantity: 1, weightKg: 0.65, fragile: true },
  { name: 'Sparkling water 6 × 1.5 l', quantity: 1, weightKg: 9.2, fragile: false },
];
const DINNER = [
  { name: 'Tonkotsu ramen', quantity: 2, weightKg: 0.7, fragile: false },
  { name: 'Gyoza', quantity: 1, weightKg: 0.2, fragile: false },
];
const ORDERS = [
  [
    ['dark_store', 'Swift Pantry', '4 Foundry Lane', near(150, 200)],
    ['Maya', '27 Orchard Street', near(650, -350)],
    '7.40',
    GROCERIES,
  ],
  [
    ['restaurant', 'Ramen Corner', '18 Market Street', near(-300, 250)],
    ['Jonas', '9 Harbour Road', near(800, 1100)],
    '6.20',
    DINNER,
  ],
  [
    ['shop', 'The Old Harbour Flower and Gift Shop', '2 Quay Road', near(-700, -600)],
    ['Aino', '112 Observatory Hill Avenue, flat 14', near(1100, 900)],
    '12.90',
    DINNER,
  ],
];

async function publish(server) {
  const orders = [];
  for (const [[type, name, address, at], [guestLabel, guestAddress, to], payout, items] of ORDERS) {
    const venue = await server.createVenue({ type, name, address, phone: '+1 202 555 0110', ...at });
    const guest = {
      guestLabel,
      guestAddress,
      guestLat: to.lat,
      guestLon: to.lon,
      guestPhone: '+1 202 555 0143',
      guestNote: 'Door code 4821, third floor',
    };
    const readyAt = type === 'restaurant' ? new Date(server.clock.now() + 9 * 60_000) : null;
    orders.push(await server.createOrder({ venueId: venue.id, ...guest, payout, items, readyAt }));
  }
  return orders;
}

/** Walks every screen and its main states, and awaits `visit(name)` at each. */
export async function tour({ server, phone, language, visit }) {
  const texts = TEXTS[language];
  const { tap, sees, button, byId } = phone;
  const back = () => button(texts.common.back).click();
  const dismiss = () => button(texts.common.dismiss).first().click();
  const courier = await server.createCourier({ displayName: 'Sam Rivera' });
  const [first, second, third] = await publish(server);
  const shift = { courierId: courier.id, zoneId: 'centre' };
  for (const days of [0, 2, 3, 7]) {
    const startAt = Math.floor(server.clock.now() / HOUR) * HOUR + days * 24 * HOUR;
    await server.dispatch('POST', '/dispatch/shifts', {
      ...shift,
      startAt: new Date(startAt),
      endAt: new Date(startAt + 6 * HOUR),
    });
  }

  await phone.submitSignIn({ ...courier, password: 'not this one' });
  await sees(texts.signIn.incorrect);
  await visit('sign-in');
  await phone.signIn(courier);
  await sees(texts.state.presenceOff.title);
  await visit('presence-off');
  await phone.turnPresenceOn();
  await byId(`order-${first.id}`).waitFor();
  await visit('available');
  await tap('sort-and-filter');
  await visit('sort-and-filter');
  await button(texts.common.done).click();

  await tap(`order-${first.id}`);
  await sees(texts.detail.routed);
  await visit('offer');
  await tap('step-button');
  await byId('countdown').waitFor();
  await visit('accepted');
  await button(texts.map.route).click();
  await visit('route');
  await back();
  await back();
  await (await onDuty(server)).take(third);
  await visit('available-with-order-in-hand');
  await tap(`order-${second.id}`);
  await tap('step-button');
  await byId('countdown').waitFor();
  await visit('out-of-sequence');
  const assigned = await server.createOrder({ courierId: courier.id });
  await back();
  await tap('tab-assigned');
  await sees(texts.notice.assigned);
  await visit('assigned');
  await dismiss();

  await phone.moveTo(first.venue);
  await tap(`order-${first.id}`);
  await tap('step-button');
  await sees(texts.step.check);
  await visit('at-venue');
  await tap('step-button');
  await tap(`check-item-${first.items[0].id}`);
  await visit('pickup-check');
  await button(texts.report.title).click();
  await phone.page.getByRole('radio', { name: texts.report.reason.missing_item }).click();
  await byId('comment').fill('The eggs are out of stock.');
  await visit('report-form');
  await tap('save-report');
  await sees(texts.report.sent);
  await visit('reports');
  await back();
  await tap('step-button');
  await byId('countdown').waitFor();

  await phone.open(first);
  await server.dispatch('PATCH', `/dispatch/orders/${first.id}`, {
    guestAddress: '27 Orchard Street, flat 9',
  });
  await sees(/flat 9/);
  await visit('corrected');
  await dismiss();
  await phone.context.setOffline(true);
  await tap('step-button');
  await byId('undo').waitFor();
  await visit('undo');
  await byId('undo').waitFor({ state: 'detached' });
  await visit('at-guest-offline');
  await phone.context.setOffline(false);
  await button(texts.report.title).click();
  await phone.page.getByRole('radio', { name: texts.report.reason.guest_unreachable }).click();
  await tap('save-report');
  await back();
  await sees(texts.unreachable.advice);
  await visit('guest-unreachable');
  await phone.moveTo(guestPoint(first));
  await tap('step-button');
  await sees(texts.detail.earned);
  await visit('delivered-unsent');
  await phone.loses(texts.detail.saved);
  await visit('delivered');

  await tap('step-button');
  for (const status of ['at_venue', 'picked_up'])
    await server.dispatch('POST', `/dispatch/orders/${second.id}/status`, { status });
  for (const { id } of [second, assigned]) await server.dispatch('POST', `/dispatch/orders/${id}/cancel`, {});
  await sees(texts.goodsBack.done);
  await visit('cancelled');
  await dismiss();
  await dismiss();
  await server.dispatch('POST', `/dispatch/orders/${second.id}/settle`, { amount: '3.00' });
  await back();
  await tap('tab-assigned');
  await visit('return-to-venue');
  await server.createOrder();
  await tap('tab-available');
  await byId(/^order-/).waitFor();
  await phone.context.setOffline(true);
  await sees(texts.offers.outdated);
  await visit('available-offline');
  await phone.context.setOffline(false);

  await tap('tab-schedule');
  await sees(texts.schedule.logged);
  await visit('schedule');
  await tap('tab-earnings');
  await byId('week-totals').waitFor();
  await visit('earnings');
  await tap('tab-settings');
  await visit('settings');
  await phone.context.setOffline(true);
  await tap('sign-out');
  await sees(texts.settings.signOutTitle);
  await visit('sign-out-warning');
}
