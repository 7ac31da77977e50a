/** Whether a URL is one of the API's, and not a file of the app itself. */
export const isApi = ({ pathname }) =>
  /^\/(auth|me|presence|orders|reports|shifts|earnings|route|map|health)\b/.test(pathname);

/** Passes the app's socket through until `link.dead` is set. Then it stays open and says nothing. */
export async function interceptSocket(page, link) {
  link.opened = 0;
  await page.routeWebSocket('**/ws', (app) => {
    link.opened += 1;
    const server = app.connectToServer();
    app.onMessage((message) => link.dead || server.send(message));
    server.onMessage((message) => link.dead || app.send(message));
  });
}

/** Moves the page's wall clock, as a phone's settings would, and leaves its timers alone. */
export const skewClock = (page, ms) =>
  page.addInitScript((skew) => {
    const realNow = Date.now;
    Date.now = () => realNow() + skew;
  }, ms);

/** A touch at a place, whatever is there by the time that it lifts. */
export async function fingerOn(phone, locator) {
  const session = await phone.context.newCDPSession(phone.page);
  const box = await locator.boundingBox();
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + 40 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  return { lift: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }) };
}
