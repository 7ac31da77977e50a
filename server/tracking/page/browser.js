/* global document, EventSource, location */

const WAITING = { title: 'Finding a courier', detail: 'This page updates by itself as your order moves.' };
const WORDS = {
  available: WAITING,
  assigned: WAITING,
  accepted: {
    step: 'Courier assigned',
    title: 'A courier has your order',
    detail: 'They are on their way to collect it.',
  },
  at_venue: {
    step: 'Collecting',
    title: 'Your order is being collected',
    detail: 'The courier is checking that it is all there.',
  },
  picked_up: {
    step: 'On the way',
    title: 'On the way to you',
    detail: 'The courier has picked your order up.',
  },
  at_guest: {
    step: 'At your address',
    title: 'Your courier has arrived',
    detail: 'Match the order code at the door.',
  },
  delivered: { step: 'Delivered', title: 'Delivered', detail: 'Thank you for your order.' },
  cancelled: { step: 'Cancelled', title: 'Order cancelled', detail: 'This order will not be delivered.' },
  expired: {
    title: 'This link does not work',
    detail: 'Check that it is complete. A link lasts until a day after its order ends.',
  },
};
const RETRY_MS = 3000;

const byId = (id) => document.getElementById(id);
const start = JSON.parse(byId('start').textContent);
const clockOffset = start.now - Date.now();
const trackingUrl = location.pathname.replace('/t/', '/track/').replace(/\/$/, '');
const clockTime = (iso) => new Date(iso).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });

let tracking = start.tracking;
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
  row.append(WORDS[status].step);
  if (at)
    row.append(Object.assign(document.createElement('time'), { dateTime: at, textContent: clockTime(at) }));
  return row;
}

function showArrival({ etaAt, late }) {
  byId('arrival').hidden = !etaAt;
  byId('late').hidden = !late;
  byId('eta').dateTime = etaAt ?? '';
  show('eta', etaAt ? clockTime(etaAt) : '');
  const minutes = Math.round((Date.parse(etaAt) - Date.now() - clockOffset) / 60_000);
  show('minutes', minutes > 1 ? `in ${minutes} min` : 'any minute');
}

function render({ connected = true } = {}) {
  const status = tracking?.status ?? 'expired';
  document.body.dataset.status = status;
  document.title = WORDS[status].title;
  show('stage', WORDS[status].title);
  show('detail', WORDS[status].detail);
  showArrival(tracking ?? {});
  byId('progress').hidden = !tracking;
  if (!tracking) return show('updated', '');

  show('venue', tracking.venueName);
  show('code', tracking.code);
  const stages = status === 'cancelled' ? tracking.history.map((entry) => entry.status) : start.stages;
  byId('stages').replaceChildren(...stages.map(stageRow));
  show('updated', `${connected ? '' : 'Reconnecting. '}Last updated ${clockTime(tracking.updatedAt)}`);
}

/** A stream's error doesn't say whether the link has expired, so a plain call asks. */
async function recover() {
  const reply = await fetch(trackingUrl).catch(() => null);
  if (reply?.status === 404) {
    tracking = null;
    render();
  }
  listen();
}

function listen() {
  source?.close();
  clearTimeout(retry);
  if (!tracking || start.endings.includes(tracking.status)) return;
  source = new EventSource(`${trackingUrl}/events`);
  source.onmessage = ({ data }) => {
    tracking = JSON.parse(data);
    render();
    if (start.endings.includes(tracking.status)) source.close();
  };
  source.onerror = () => {
    source.close();
    render({ connected: false });
    retry = setTimeout(recover, RETRY_MS * (0.5 + Math.random()));
  };
}

// A phone that has slept may hold a stream that is dead without knowing it.
document.addEventListener('visibilitychange', () => document.hidden || listen());
globalThis.addEventListener('online', listen);
render();
listen();
