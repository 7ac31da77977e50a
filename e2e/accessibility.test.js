import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { openScene } from './support/scene.js';
import { tour } from './support/tour.js';

/** Runs in the page: texts that are clipped or too small, and controls that a glove would miss. */
function findLayoutFaults() {
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const texts = visible('[dir=auto]:not(input, textarea, [aria-hidden=true])');
  const faults = [];
  for (const text of texts) {
    const { left, right } = text.getBoundingClientRect();
    const clipped = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
    if (left < 0 || right > innerWidth || clipped) faults.push(`cut off: ${text.textContent}`);
    if (parseFloat(getComputedStyle(text).fontSize) < 12) faults.push(`too small: ${text.textContent}`);
    if (text.textContent.includes('[missing')) faults.push(text.textContent);
  }
  for (const control of visible(
    'button, input, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]',
  )) {
    const least = control.dataset.testid?.startsWith('day-') ? 40 : 48;
    if (Math.min(control.offsetWidth, control.offsetHeight) < least)
      faults.push(`hard to tap: ${control.ariaLabel}`);
  }
  return faults;
}

for (const language of ['en', 'es']) {
  test(`every screen passes axe and fits 320 px (${language})`, async (t) => {
    const { server, newPhone } = await openScene(t, { streets: true });
    const phone = await newPhone({ locale: language, viewport: { width: 320, height: 568 } });
    const faults = [];

    async function visit(screen) {
      await phone.page.waitForTimeout(400);
      // The app has no frames, so axe needn't open a second page to join their results.
      const { violations } = await new AxeBuilder({ page: phone.page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
      faults.push(
        ...[...serious, ...(await phone.page.evaluate(findLayoutFaults))].map(
          (fault) => `${screen}: ${fault}`,
        ),
      );
    }
    await tour({ server, phone, language, visit });
    assert.deepEqual(faults, []);
  });
}
