/* global document, EventSource, location */

const MINUTE = 60_000;
const RETRY_MS = 3000;
const TICK_MS = 5000;

const byId = (id) => document.getElementById(id);
const start = JSON.parse(byId('start').textContent);
const { words, phone } = start;
const clockOffset = start.now - Date.now();
const trackingUrl = location.pathname.replace('/t/', '/track/').replace(/\/$/, '');
const clock = new Intl.DateTimeFormat([], { hour: 'numeric', minute: '2-digit' });
const clockTime = (time) => clock.format(new Date(time));
const say = (name, value) => words[name].replace('{}', value);

let tracking = start.tracking;
let connected = true;
/** The arrival on the screen, `{from, to}` in whole minutes. They are equal once the window is narrow. */
let shown = null;
let source;
let retry;

function show(id, text) {
  // Screen readers repeat a status that is set again.
  if (byId(id).textContent !== text) byId(id).textContent = text;
  byId(id).hidden = !text;
}

function stageRow(status) {
  const at = tracking.history.find((entry) => entry.status === status)?.at;
  const row = document.createElement('li');
  row.className = at ? `reached ${status}` : '';
  if (status === tracking.status) row.setAttribute('aria-current', 'step');
  row.append(words.steps[status]);
  if (at)
    row.append(Object.assign(document.createElement('time'), { dateTime: at, textContent: clockTime(at) }));
  return row;
}

/** A time stays on the screen until the estimate has clearly left it, and a range until it is clearly narrow. */
function steadyArrival({ etaAt, etaFrom, etaTo }, now) {
  const [at, from, to] = [etaAt, etaFrom, etaTo].map((time) => Date.parse(time) / MINUTE);
  const slack = 1 + (to - from) / 20;
  const steady = (minute, before) =>
    Math.max(Math.abs(minute - before) <= slack ? before : Math.round(minute), Math.floor(now));
  const isWide = to - from > (shown?.from < shown?.to ? 3 : 4);
  if (isWide) return { from: steady(from, shown?.from), to: steady(to, shown?.to) };
  const minute = steady(at, shown?.from === shown?.to ? shown?.to : NaN);
  return { from: minute, to: minute };
}

function minutesText({ from, to }, now) {
  const [least, most] = [from, to].map((minute) => Math.round(minute - now));
  if (most <= 1) return words.anyMinute;
  if (least <= 1) return say('withinMinutes', most);
  return say('inMinutes', least === most ? most : `${least}–${most}`);
}

function showArrival() {
  const now = (Date.now() + clockOffset) / MINUTE;
  // With no news there is nothing to rest a time on.
  const isComing = tracking?.etaAt && tracking.status !== 'at_guest' && tracking.situation !== 'no_news';
  shown = isComing ? steadyArrival(tracking, now) : null;
  byId('arrival').hidden = !shown;
  if (!shown) return;

  const [from, to] = [shown.from, shown.to].map((minute) => new Date(minute * MINUTE));
  // Across midnight, formatRange would add both dates.
  const sameDay = from.getDate() === to.getDate();
  show('eta', sameDay ? clock.formatRange(from, to) : `${clockTime(from)} – ${clockTime(to)}`);
  byId('eta').dateTime = tracking.etaAt;
  show('minutes', minutesText(shown, now));
  const { stopsBefore, late } = tracking;
  show('before', stopsBefore ? say(stopsBefore === 1 ? 'oneBefore' : 'manyBefore', stopsBefore) : '');
  byId('late').hidden = !late;
}

function render() {
  const { status = 'expired', situation, courierLeft, updatedAt } = tracking ?? {};
  const { states } = words;
  const stage = courierLeft ? 'courier_left' : status;
  const [title, detail] = states[situation] ?? states[stage] ?? states.available;
  Object.assign(document.body.dataset, { status, situation: situation ?? (courierLeft ? stage : '') });
  document.title = title;
  show('stage', title);
  show('detail', courierLeft ? states.courier_left[1] : detail);
  const silence = situation === 'no_news' ? say('noNews', clockTime(updatedAt)) : '';
  show('warning', connected || !tracking ? silence : words.reconnecting);
  showArrival();
  byId('progress').hidden = !tracking;
  show('updated', tracking ? say('updated', clockTime(updatedAt)) : '');
  if (!tracking) return;

  show('venue', tracking.venueName);
  show('code', tracking.code);
  const stages = status === 'cancelled' ? tracking.history.map((entry) => entry.status) : start.stages;
  byId('stages').replaceChildren(...stages.map(stageRow));
}

function later(work, ms) {
  clearTimeout(retry);
  retry = setTimeout(work, ms);
}

/** A stream's error doesn't say whether the link has expired, so a plain call asks. */
async function recover() {
  listen();
  const reply = await fetch(trackingUrl).catch(() => null);
  if (reply?.status !== 404) return;
  tracking = null;
  render();
  listen();
}

function lose() {
  source.close();
  connected = false;
  render();
  later(recover, RETRY_MS * (0.5 + Math.random()));
}

/** The server repeats itself, so a stream that has missed a turn is dead, whatever the browser believes. */
const expectNews = () => later(lose, start.guestRefreshMs * 1.5 + RETRY_MS);

function listen() {
  source?.close();
  clearTimeout(retry);
  // A cancelled order may yet be reissued.
  if (!tracking || tracking.status === 'delivered') return;
  source = new EventSource(`${trackingUrl}/events`);
  expectNews();
  source.onerror = lose;
  source.onmessage = ({ data }) => {
    tracking = JSON.parse(data);
    connected = true;
    render();
    if (tracking.status === 'delivered') listen();
    else expectNews();
  };
}

show('phone', phone.number);
Object.assign(byId('call'), { hidden: !phone.number, href: phone.link });
// A phone that has slept may hold a stream that is dead without knowing it.
document.addEventListener('visibilitychange', () => document.hidden || listen());
globalThis.addEventListener('online', listen);
setInterval(showArrival, TICK_MS);
render();
listen();
