import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openPhone } from '../e2e/support/phone.js';
import { tour } from '../e2e/support/tour.js';
import { SHORT_WAITS } from '../mobile/test/support/shortWaits.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { launchChromium } from './support/chromium.js';
import { ROOT } from './support/run.js';

const FOLDER = join(ROOT, '.cache/screens');
const PHONES = [
  { language: 'en', width: 390, height: 844 },
  { language: 'es', width: 390, height: 844 },
  { language: 'en', width: 320, height: 568 },
  { language: 'es', width: 320, height: 568 },
];
/** A service that expects couriers to carry several orders allows time for it. */
const SETTINGS = { dispatchPhone: '+1 202 555 0100', extraAllowanceMinutes: 15 };
const README_SCREENS = ['available', 'trip', 'pickup-check', 'at-guest'];

async function photographTour(browser, { language, width, height }) {
  const server = await startTestServer({ streets: true, settings: SETTINGS });
  const phone = await openPhone(browser, server, {
    locale: language,
    viewport: { width, height },
    deviceScaleFactor: 2,
    waits: SHORT_WAITS,
  });
  async function visit(name) {
    await phone.page.waitForTimeout(700);
    await phone.page.screenshot({ path: join(FOLDER, `${language}-${width}`, `${name}.png`) });
  }
  await tour({ server, phone, language, visit });
  await phone.context.close();
  await server.close();
}

async function composeReadmePicture(browser) {
  const images = README_SCREENS.map((name) => {
    const data = readFileSync(join(FOLDER, 'en-390', `${name}.png`), 'base64');
    return `<img width="390" src="data:image/png;base64,${data}">`;
  });
  const page = await browser.newPage();
  const style = 'display: flex; gap: 8px; width: max-content; padding: 4px; background: grey';
  await page.setContent(`<div style="${style}">${images.join('')}</div>`);
  await page.locator('div').screenshot({ path: join(FOLDER, 'screens.png') });
}

const browser = await launchChromium();
await Promise.all(PHONES.map((phone) => photographTour(browser, phone)));
await composeReadmePicture(browser);
await browser.close();
console.log(`Saved every screen under ${FOLDER}. Its screens.png is the README's picture: copy it to docs/.`);
