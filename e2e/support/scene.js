import assert from 'node:assert/strict';
import { after } from 'node:test';
import { SHORT_WAITS } from '../../mobile/test/support/shortWaits.js';
import { launchChromium } from '../../scripts/support/chromium.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { onDuty } from './fleet.js';
import { openPhone } from './phone.js';

const browser = await launchChromium();
after(() => browser.close());

/** Runs in the page. A session that was seeded has no profile until the server has given one. */
const hasProfile = () => Object.keys(localStorage).some((key) => key.includes('/profile/'));

/** A wait that timed out doesn't say what was there instead. */
async function printScreens(phones) {
  for (const { page } of phones.filter((phone) => !phone.page.isClosed())) {
    console.log(`On screen:\n${await page.locator('body').ariaSnapshot()}`);
  }
}

/** A server of the test's own, and browsers on it. An uncaught error in any page fails the test. */
export async function openScene(test, serverOptions) {
  const server = await startTestServer(serverOptions);
  const phones = [];
  test.after(async () => {
    if (!test.passed) await printScreens(phones);
    await Promise.all(phones.map((phone) => phone.context.close()));
    await server.close();
    assert.deepEqual(
      phones.flatMap((phone) => phone.crashes),
      [],
    );
  });

  /** The app's long waits are short, unless the test asks for `realWaits`. It can set any of them in `waits`. */
  async function newPhone({ realWaits = false, waits, ...options } = {}) {
    const usualWaits = realWaits ? {} : SHORT_WAITS;
    const phone = await openPhone(browser, server, { ...options, waits: { ...usualWaits, ...waits } });
    phones.push(phone);
    return phone;
  }

  /** A signed-in courier with presence on, who holds one order for each status in `holding`. */
  async function workingCourier({ holding = [], ...options } = {}) {
    const worker = await onDuty(server);
    const orders = [];
    for (const status of holding) orders.push(await worker.hold(status));
    const phone = await newPhone({ ...options, signedInAs: worker.courier });
    await phone.page.waitForFunction(hasProfile);
    await phone.byId('tab-orders').waitFor();
    return { ...worker, phone, orders, order: orders[0] };
  }

  async function guestOf(order) {
    const { page } = await newPhone({ path: `/t/${order.trackingToken}` });
    return { page, seesStage: (status) => page.locator(`body[data-status=${status}]`).waitFor() };
  }

  const onServer = (order) => server.dispatch('GET', `/dispatch/orders/${order.id}`);
  return { server, newPhone, workingCourier, guestOf, onServer };
}
