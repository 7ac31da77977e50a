import { join } from 'node:path';
import { openPhone } from '../e2e/support/phone.js';
import { tour } from '../e2e/support/tour.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { launchChromium } from './support/chromium.js';
import { ROOT } from './support/run.js';

const FOLDER = join(ROOT, '.cache/screens');
const PHONES = [
  ['en', 390, 844],
  ['es', 390, 844],
  ['en', 320, 568],
  ['es', 320, 568],
];

const browser = await launchChromium();
await Promise.all(
  PHONES.map(async ([language, width, height]) => {
    const server = await startTestServer({ streets: true, settings: { dispatchPhone: '+1 202 555 0100' } });
    const phone = await openPhone(browser, server, {
      locale: language,
      viewport: { width, height },
      deviceScaleFactor: 2,
    });
    async function visit(name) {
      await phone.page.waitForTimeout(700);
      await phone.page.screenshot({ path: join(FOLDER, `${language}-${width}`, `${name}.png`) });
    }
    await tour({ server, phone, language, visit });
    await server.close();
  }),
);
await browser.close();
console.log(`Saved every screen under ${FOLDER}`);
