import assert from 'node:assert/strict';
import { CENTRE } from '../../server/test/support/testServer.js';

const STEP_LABELS = {
  accepted: 'Take order',
  at_venue: 'Arrived at venue',
  picked_up: 'Check the order',
  at_guest: 'Arrived at guest',
  delivered: 'Delivered',
};

/** Runs in the page, so that a test can wait for the app to have a position. */
function noteFixes() {
  const { geolocation } = navigator;
  const ask = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onFix, ...rest) =>
    ask(
      (fix) => {
        window.lastFix = fix.coords;
        onFix(fix);
      },
      ...rest,
    );
}

/**
 * Runs in the page. A card that moves ignores taps for a moment, and may move just after Playwright has found it
 * enabled. Playwright tries again if its click misses, so a click is made to miss whatever is disabled.
 */
function missDisabledControls() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '#root :is([aria-disabled=true], [aria-disabled=true] *) { pointer-events: none !important }',
  );
  document.adoptedStyleSheets = [sheet];
}

/** A browser's storage with the courier's session already in it. */
function storageOf(server, { id, token }) {
  const session = { name: 'session', value: JSON.stringify({ courierId: id, token }) };
  return { cookies: [], origins: [{ origin: server.url, localStorage: [session] }] };
}

/**
 * A browser at the server's `path`, with the moves that tests and benchmarks share. It starts in the session of
 * `signedInAs`, if given, and `waits` replace the app's own. Other options are Playwright's.
 */
export async function openPhone(browser, server, { path = '', signedInAs, waits, prepare, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    permissions: ['geolocation'],
    geolocation: { latitude: CENTRE.lat, longitude: CENTRE.lon },
    storageState: signedInAs && storageOf(server, signedInAs),
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack || error.message));
  await page.addInitScript(noteFixes);
  await page.addInitScript(missDisabledControls);
  await page.addInitScript((given) => (window.TEST_WAITS = given), waits);
  // A chime that is still loading when a test cuts the network would count as a crash.
  await page.addInitScript(() => (HTMLMediaElement.prototype.play = async () => {}));
  await prepare?.(page);
  await page.goto(server.url + path);
  return { ...movesOn(page), context, crashes };
}

export function movesOn(page) {
  // Screens under the top one stay in the page, hidden.
  const byId = (id) => page.getByTestId(id).filter({ visible: true });
  const byText = (text) =>
    page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const tap = (id) => byId(id).click();
  const titleOf = ({ code }) => page.getByRole('heading', { name: `Order ${code}`, exact: true });
  const seen = new Set();

  const moves = {
    page,
    byId,
    byText,
    button,
    tap,
    async sees(text) {
      await byText(text).first().waitFor();
      seen.add(String(text));
    },
    /** Waits for a text to go. It must be there now, or have been waited for with `sees`. */
    async loses(text) {
      const hasAppeared = seen.has(String(text)) || (await byText(text).count()) > 0;
      assert.ok(hasAppeared, `"${text}" was never seen, so its going shows nothing`);
      await byText(text).first().waitFor({ state: 'detached' });
    },
    /** Resolves once the app has been given the new position. */
    async moveTo({ lat, lon }) {
      await page.context().setGeolocation({ latitude: lat, longitude: lon });
      const isThere = (place) =>
        window.lastFix?.latitude === place.lat && window.lastFix.longitude === place.lon;
      await page.waitForFunction(isThere, { lat, lon });
    },
    back: () => button('Back').click(),

    async submitSignIn({ login, password }) {
      await byId('login').fill(login);
      await byId('password').fill(password);
      await tap('sign-in');
    },
    async signIn(courier) {
      await moves.submitSignIn(courier);
      await byId('tab-orders').waitFor();
    },
    async turnPresenceOn() {
      await tap('tab-settings');
      await tap('presence-switch');
      await page.getByTestId('presence-switch').and(page.locator('[aria-checked=true]')).waitFor();
      await tap('tab-orders');
    },
    async open(order, tab = 'assigned') {
      await tap('tab-orders');
      await tap(`tab-${tab}`);
      await moves.tapCard(order);
      await byId('step-button').waitFor();
    },
    async tapCard(order) {
      const card = byId(`order-${order.id}`);
      await card.click();
      await card.waitFor({ state: 'detached' });
    },
    async tickAll(order) {
      for (const item of order.items) await tap(`check-item-${item.id}`);
      await tap('package-intact');
    },
    /** Waits until Order detail is about this order. */
    showsOrder: (order) => titleOf(order).waitFor(),
    /**
     * Confirms each of `steps` on the open order, through the pickup check where one is due. With other orders in
     * hand, the app may lead on to one of those. Then this order is opened again for its next step.
     */
    async confirm(order, ...steps) {
      const anotherOrder = page
        .getByRole('heading', { name: /^Order \w+$/ })
        .filter({ hasNotText: order.code });
      for (const step of steps) {
        if (await anotherOrder.isVisible()) await moves.open(order);
        await byId('step-button').filter({ hasText: STEP_LABELS[step] }).click();
        if (step === 'picked_up') {
          await moves.tickAll(order);
          await tap('step-button');
          await byId(`check-item-${order.items.at(-1).id}`).waitFor({ state: 'detached' });
        }
        await byId(`event-${step}`).or(anotherOrder).or(byId('package-intact')).first().waitFor();
      }
    },
    /** The outbox as it is on disk. */
    storedEntries: () =>
      page.evaluate(() =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith('courier/') && key.includes('/entry/'))
          .map(([, text]) => JSON.parse(text).value),
      ),
  };
  return moves;
}
