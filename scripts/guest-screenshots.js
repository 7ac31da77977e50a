import { join } from 'node:path';
import { MINUTE } from '../server/common/time.js';
import { cancel, iso } from '../server/test/support/setup.js';
import { stoppedScene } from '../server/test/support/stoppedScene.js';
import { launchChromium } from './support/chromium.js';
import { ROOT } from './support/run.js';

const FOLDER = join(ROOT, '.cache/screens');
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const endings = [];
const { server, courier, taken, tap, after, spot } = await stoppedScene(
  { after: (ending) => endings.push(ending) },
  { settings: { dispatchPhone: '+358 40 123 4567' } },
);
const browser = await launchChromium();
const sheets = ['en', 'es'].flatMap((locale) =>
  SIZES.map((viewport) => ({ locale, viewport, pictures: [] })),
);
const moveTo = (north) => courier.call('POST', '/me/position', spot(north));

const capture = ({ trackingToken }) =>
  Promise.all(
    sheets.map(async ({ locale, viewport, pictures }) => {
      const page = await browser.newPage({ locale, viewport });
      await page.goto(`${server.url}/t/${trackingToken}`);
      pictures.push((await page.screenshot({ animations: 'disabled' })).toString('base64'));
      await page.close();
    }),
  );

const readyIn = (minutes) => ({ readyAt: iso(server.clock.now() + minutes * MINUTE) });

const tapDoor = ({ id }, door) => courier.call('POST', `/orders/${id}/door`, { door });

const untaken = await server.createOrder(readyIn(15));
await capture(untaken);
await capture(await server.createOrder(readyIn(23 * 60)));
after(90);
await capture(untaken);

const other = await taken(300, readyIn(8));
const order = await taken(1600, readyIn(2));
await capture(order);
after(2);
await moveTo(0);
await capture(order);
await tap(1, order, 'at_venue');
await tap(0, other, 'at_venue');
await tap(2, order, 'picked_up');
await capture(order);
await courier.report(other, { reason: 'venue_delay' });
after(13);
await moveTo(0);
await capture(other);
after(2);
await courier.call('POST', '/me/position', { ...spot(400), nextOrderId: order.id });
await capture(other);
await cancel(server, other);
after(25);
await capture(order);
await moveTo(1200);
await capture(order);

await tap(2, order, 'at_guest');
await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestLat: spot(2400).lat });
await capture(order);
after(5);
await tapDoor(order, 'here');
await capture(order);
await courier.report(order, { reason: 'guest_unreachable' });
await capture(order);
after(3);
await tapDoor(order, 'left');
await capture(order);
after(10);
await capture(order);
await tapDoor(order, 'returning');
await moveTo(1000);
await capture(order);

const successor = await server.dispatch('POST', `/dispatch/orders/${order.id}/reissue`, {});
await capture(order);
await moveTo(0);
await courier.bringTo(successor, 'delivered');
for (const ended of [order, other, { trackingToken: 'unknown' }]) await capture(ended);

for (const { locale, viewport, pictures } of sheets) {
  const page = await browser.newPage({ viewport: { ...viewport, width: 7 * (viewport.width + 8) + 16 } });
  await page.setContent(
    pictures.map((png) => `<img style="margin:4px" src="data:image/png;base64,${png}">`).join(''),
  );
  await page.screenshot({ path: join(FOLDER, `guest-${locale}-${viewport.width}.png`), fullPage: true });
}
await Promise.all([browser.close(), ...endings.map((ending) => ending())]);
console.log(`Saved each state of the guest's page under ${FOLDER}`);
