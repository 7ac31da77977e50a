import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderAt } from './support/fleet.js';
import { cardOf, choosing } from './support/offerList.js';

const LINK = `https://maps.example/${'a1B2c3'.repeat(12)}`;
const ADDRESS = 'הרצל 4B, חיפה';

/** Runs in the page. The visible texts with `link` in them that reach past the screen's edge. */
function linksOffScreen(link) {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const found = { shown: 0, offScreen: [] };
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!node.data.includes(link) || !node.parentElement.checkVisibility()) continue;
    const range = new Range();
    range.selectNode(node);
    found.shown += 1;
    if (range.getBoundingClientRect().right > innerWidth) found.offScreen.push(node.data);
  }
  return found;
}

/** Runs in the page. The `words` of an element's text, in the sequence in which they stand from left to right. */
function fromLeftToRight(element, words) {
  const node = element.firstChild;
  function leftOf(word) {
    const range = new Range();
    range.setStart(node, node.data.indexOf(word));
    range.setEnd(node, node.data.indexOf(word) + word.length);
    return range.getBoundingClientRect().left;
  }
  return words.sort((a, b) => leftOf(a) - leftOf(b));
}

test("users' text wraps and keeps its own direction, on the card, on Order detail and in a notice", async (t) => {
  const { server, phone } = await choosing(t);
  async function assertWraps(leastShown) {
    const { shown, offScreen } = await phone.page.evaluate(linksOffScreen, LINK);
    assert.ok(shown >= leastShown, `${shown} links are shown`);
    assert.deepEqual(offScreen, []);
  }
  async function assertReadsRightToLeft(text) {
    const line = phone.byText(text).first();
    const words = await line.evaluate(fromLeftToRight, ['הרצל', '4', 'B', 'חיפה']);
    assert.deepEqual(words, ['חיפה', '4', 'B', 'הרצל']);
  }

  const order = await orderAt(server, 500, 1000, {
    venue: { name: LINK, address: LINK },
    guestAddress: ADDRESS,
    guestNote: `${LINK} door code 2580`,
    items: [{ name: LINK, quantity: 1, weightKg: 1, fragile: true }],
  });
  await cardOf(phone, order).waitFor();
  await assertWraps(1);

  await phone.tapCard(order);
  await phone.sees(/door code 2580/);
  await assertReadsRightToLeft(ADDRESS);
  await assertWraps(4);

  await phone.confirm(order, 'accepted');
  const correction = { guestAddress: `${ADDRESS} א`, guestNote: `${LINK} door code 1379` };
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, correction);
  await assertReadsRightToLeft(/^Address: /);
  await assertWraps(5);
});
