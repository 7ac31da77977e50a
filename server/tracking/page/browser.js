/* global document, EventSource, location */

const MINUTE = 60_000;
const RETRY_MS = 3000;
/** Left alone, a connection that a busy server has ignored is tried again ever more rarely. */
const OPENING_MS = 10_000;
const TICK_MS = 5000;

const byId = (id) => document.getElementById(id);
const start = JSON.parse(byId('start').textContent);
const { words, phone } = start;
const trackingUrl = location.pathname.replace('/t/', '/track/').replace(/\/$/, '');
const clock = new Intl.DateTimeFormat([], { hour: 'numeric', minute: '2-digit' });
const clockTime = (time) => clock.format(new Date(time));
const fill = (text, value) => text.replace('{}', value);

/** Null if the link doesn't work. */
let tracking = start.tracking;
let clockOffset = start.now - Date.now();
let isConnected = true;
/** The arrival on the screen, `{from, to}` in whole minutes. They are equal once the window is narrow. */
let shownArrival = null;
let stream;
let timer;

function show(id, text) {
  const element = byId(id);
  // Screen readers repeat a status that is set again.
  if (element.textContent !== text) element.textContent = text;
  element.hidden = !text;
}

/** A time stays on the screen until the estimate has clearly left it, and a range until it is clearly narrow. */
function steadyArrival(now) {
  const from = Date.parse(tracking.etaFrom) / MINUTE;
  const to = Date.parse(tracking.etaTo) / MINUTE;
  const slack = 1 + (to - from) / 20;
  function steady(minute, shown) {
    const isClose = Math.abs(minute - shown) <= slack;
    return Math.max(isClose ? shown : Math.round(minute), Math.floor(now));
  }

  const wasRange = shownArrival?.from < shownArrival?.to;
  const isWide = to - from > (wasRange ? 3 : 4);
  if (isWide) return { from: steady(from, shownArrival?.from), to: steady(to, shownArrival?.to) };
  const minute = steady(Date.parse(tracking.etaAt) / MINUTE, wasRange ? undefined : shownArrival?.to);
  return { from: minute, to: minute };
}

function clockText(arrival) {
  const from = new Date(arrival.from * MINUTE);
  const to = new Date(arrival.to * MINUTE);
  // Across midnight, formatRange would add both dates.
  if (from.getDate() !== to.getDate()) return `${clockTime(from)} – ${clockTime(to)}`;
  return clock.formatRange(from, to);
}

function minutesText({ from, to }, now) {
  const least = Math.round(from - now);
  const most = Math.round(to - now);
  if (most <= 1) return words.anyMinute;
  // For an order made hours ahead, the clock time says it better.
  if (least > 90) return '';
  if (least <= 1) return fill(words.withinMinutes, most);
  return fill(words.inMinutes, least === most ? most : `${least}–${most}`);
}

function stopsBeforeText(count) {
  if (count === 0) return '';
  return count === 1 ? words.oneBefore : fill(words.manyBefore, count);
}

function hasTimeToShow({ etaAt, status, situation }) {
  // With no news there is nothing to rest a time on.
  if (!etaAt || situation === 'no_news') return false;
  return status !== 'at_guest' || situation === 'coming_back';
}

function showArrival() {
  const now = (Date.now() + clockOffset) / MINUTE;
  shownArrival = tracking && hasTimeToShow(tracking) ? steadyArrival(now) : null;
  byId('arrival').hidden = !shownArrival;
  if (!shownArrival) return;

  show('eta', clockText(shownArrival));
  byId('eta').dateTime = tracking.etaAt;
  show('minutes', minutesText(shownArrival, now));
  show('before', stopsBeforeText(tracking.stopsBefore));
  show('late', tracking.late ? fill(words.late, clockTime(tracking.promisedAt)) : '');
}

function stageRow(status) {
  const row = document.createElement('li');
  row.append(words.steps[status]);
  const isAway = tracking.courierLeft || tracking.situation === 'coming_back';
  if (status === tracking.status && !isAway) row.setAttribute('aria-current', 'step');
  const step = tracking.history.find((entry) => entry.status === status);
  if (!step) return row;

  const time = document.createElement('time');
  time.dateTime = step.at;
  time.textContent = clockTime(step.at);
  row.append(time);
  row.className = `reached ${status}`;
  return row;
}

function render() {
  const status = tracking?.status ?? 'expired';
  const situation = tracking?.situation ?? '';
  const heardAt = tracking && clockTime(tracking.updatedAt);
  const [title, detail] = words.states[situation || status];
  Object.assign(document.body.dataset, { status, situation });
  document.title = title;
  show('stage', title);
  show('detail', fill(detail, heardAt));
  show('warning', tracking && !isConnected ? words.reconnecting : '');
  show('updated', tracking ? fill(words.updated, heardAt) : '');
  showArrival();
  byId('progress').hidden = !tracking;
  if (!tracking) return;

  show('venue', tracking.venueName);
  show('code', tracking.code);
  const stages = status === 'cancelled' ? tracking.history.map((step) => step.status) : start.stages;
  byId('stages').replaceChildren(...stages.map(stageRow));
}

function setTimer(work, ms) {
  clearTimeout(timer);
  timer = setTimeout(work, ms);
}

/** The server repeats itself, so a stream that has missed a repeat is dead, whatever the browser believes. */
const expectNews = () => setTimer(onStreamLost, start.guestRefreshMs * 1.5 + RETRY_MS);

function stopListening() {
  stream?.close();
  clearTimeout(timer);
}

function listen() {
  stopListening();
  // A cancelled order may yet be reissued.
  if (!tracking || tracking.status === 'delivered') return;
  stream = new EventSource(`${trackingUrl}/events`);
  stream.onmessage = onNews;
  stream.onerror = onStreamError;
  setTimer(onStreamLost, OPENING_MS);
}

function onNews({ data, lastEventId: serverTime }) {
  clockOffset = Number(serverTime) - Date.now();
  tracking = JSON.parse(data);
  isConnected = true;
  render();
  if (tracking.status === 'delivered') stopListening();
  else expectNews();
}

function onStreamLost() {
  stopListening();
  isConnected = false;
  render();
  setTimer(listen, RETRY_MS * (0.5 + Math.random()));
}

async function onStreamError() {
  const wasRefused = stream.readyState === EventSource.CLOSED;
  onStreamLost();
  if (!wasRefused) return;
  // A refusal doesn't say whether the link has expired, so a plain call asks.
  const reply = await fetch(trackingUrl).catch(() => null);
  if (reply?.status !== 404) return;
  stopListening();
  tracking = null;
  render();
}

show('phone', phone.number);
Object.assign(byId('call'), { hidden: !phone.number, href: phone.link });
// A phone that has slept may hold a stream that is dead without knowing it.
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) listen();
});
globalThis.addEventListener('online', listen);
setInterval(showArrival, TICK_MS);
render();
listen();
