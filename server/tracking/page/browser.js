/* global document, EventSource, location */
import { MINUTE, minutesOf, nextView } from './view.js';

const RETRY_MS = 3000;
/** Left alone, a connection that a busy server has ignored is tried again ever more rarely. */
const OPENING_MS = 10_000;
const TICK_MS = 5000;
const DAY = 24 * 60 * MINUTE;

const byId = (id) => document.getElementById(id);
const start = JSON.parse(byId('start').textContent);
const { words, phone } = start;
const trackingUrl = location.pathname.replace(/\/t\/[^/]*\/?$/, `/track/${start.token}`);
const { lang } = document.documentElement;
const clock = new Intl.DateTimeFormat([], { hour: 'numeric', minute: '2-digit' });
const calendar = new Intl.DateTimeFormat(lang, { day: 'numeric', month: 'short' });
const nearDays = new Intl.RelativeTimeFormat(lang, { numeric: 'auto' });
const fill = (text, value) => text.replace('{}', value);

/** Null if the link doesn't work. */
let tracking = start.tracking;
let clockOffset = start.now - Date.now();
let isConnected = true;
let view = null;
let stream;
let timer;

const now = () => (Date.now() + clockOffset) / MINUTE;

function show(id, text) {
  const element = byId(id);
  // Screen readers repeat a status that is set again.
  if (element.textContent !== text) element.textContent = text;
  element.toggleAttribute('hidden', !text);
}

const clockTime = (minute) => clock.format(Math.round(minute * MINUTE)).replace(/\s/g, '\u00a0');
const midnightBefore = (minute) => new Date(minute * MINUTE).setHours(0, 0, 0, 0);

/** The day, and a space, for a time that isn't today. */
function dayText(minute) {
  const days = Math.round((midnightBefore(minute) - midnightBefore(now())) / DAY);
  if (days === 0) return '';
  return `${Math.abs(days) === 1 ? nearDays.format(days, 'day') : calendar.format(minute * MINUTE)} `;
}

const timeText = (minute) => dayText(minute) + clockTime(minute);
/** What follows the digits, such as "PM". */
const periodOf = (minute) => /\P{N}*$/u.exec(clockTime(minute))[0];

/** A range says its day and period once, if it can. Intl's own ranges pad hours that its times don't. */
function arrivalText({ from, to }) {
  if (from === to) return timeText(from);
  if (dayText(from) !== dayText(to)) return `${timeText(from)} – ${timeText(to)}`;
  const first = periodOf(from) === periodOf(to) ? timeText(from).replace(periodOf(from), '') : timeText(from);
  return `${first} – ${clockTime(to)}`;
}

function minutesText({ from, to }) {
  const least = Math.round(from - now());
  const most = Math.round(to - now());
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

function showArrival(arrival) {
  byId('arrival').hidden = !arrival;
  if (!arrival) return;
  show('eta', arrivalText(arrival));
  byId('eta').dateTime = tracking.etaAt;
  show('minutes', minutesText(arrival));
  show('before', stopsBeforeText(tracking.stopsBefore));
}

function stageRow({ status, at }, isCurrent) {
  const row = document.createElement('li');
  row.append(words.steps[status]);
  if (isCurrent) row.setAttribute('aria-current', 'step');
  if (!at) return row;

  const time = document.createElement('time');
  time.dateTime = at;
  time.textContent = timeText(minutesOf(at));
  row.append(time);
  row.className = `reached ${status}`;
  return row;
}

/** The stages that happened, then those still to come. */
function showStages() {
  const reached = [{ status: 'placed', at: tracking.placedAt }, ...tracking.history];
  const last = reached.at(-1);
  const toCome = last.status === 'cancelled' ? [] : start.stages.slice(start.stages.indexOf(last.status) + 1);
  const isAway = tracking.courierLeft || view.state === 'coming_back';
  const list = byId('stages').cloneNode();
  list.append(...reached.map((stage) => stageRow(stage, stage === last && !isAway)));
  list.append(...toCome.map((status) => stageRow({ status })));
  // A screen reader loses its place in a list that is replaced.
  if (!list.isEqualNode(byId('stages'))) byId('stages').replaceWith(list);
}

function showState(state, heardAt) {
  const [title, detail] = words.states[state];
  const isOpenEnded = ['waiting_for_venue', 'other_pickup'].includes(state) && !view.arrival;
  if (document.title !== title) document.title = title;
  show('stage', title);
  show('detail', isOpenEnded ? `${detail} ${words.noTimeYet}` : fill(detail, heardAt));
}

function render() {
  view = tracking && nextView(view, tracking, now());
  const heardAt = tracking && timeText(minutesOf(tracking.updatedAt));
  document.body.dataset.status = tracking?.status ?? 'expired';
  document.body.dataset.situation = tracking?.situation ?? '';
  showState(view?.state ?? 'expired', heardAt);
  show('warning', tracking && !isConnected ? words.reconnecting : '');
  showArrival(view?.arrival);
  show('late', view?.isLate ? fill(words.late, timeText(view.promise)) : '');
  show('updated', tracking ? fill(words.updated, heardAt) : '');
  byId('progress').hidden = !tracking;
  if (!tracking) return;

  show('venue', tracking.venueName);
  show('code', tracking.code);
  showStages();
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
byId('call').hidden = !phone.number;
if (phone.link) byId('call').href = phone.link;
// A phone that has slept may hold a stream that is dead without knowing it.
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) listen();
});
globalThis.addEventListener('online', listen);
setInterval(render, TICK_MS);
render();
listen();
