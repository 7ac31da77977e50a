import { setImmediate as nextTurn } from 'node:timers/promises';

const PORTAL = { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Accept our terms</h1>' };
const timeOut = () => Promise.reject(new Error('timeout'));

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'lateReply',
  'slowRequest',
  'doubled',
  'serverError',
  'errorAfterCommit',
  'throttled',
  'portal',
  'portalSignIn',
];

/** An axios adapter into a Fastify app, where `network.fateOf(request)` names what befalls each request. */
export function createFaultyNetwork(app) {
  let busy = 0;
  const delayed = [];
  const later = () => new Promise((resolve) => delayed.push(resolve));

  async function deliver(request) {
    busy += 1;
    const reply = await app.inject(request);
    busy -= 1;
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }
  const deliverLater = (request) => void later().then(() => deliver(request));
  const breakDown = (status, code = 'unavailable') => ({
    status,
    headers: { 'x-server-time': String(network.serverNow()) },
    data: JSON.stringify({ code }),
  });

  const FATES = {
    fine: deliver,
    lostRequest: timeOut,
    lostReply: (request) => deliver(request).then(timeOut),
    lateRequest: (request) => timeOut(deliverLater(request)),
    lateReply: (request) => deliver(request).then((reply) => later().then(() => reply)),
    slowRequest: (request) => later().then(() => deliver(request)),
    hang: () => new Promise(() => {}),
    doubled: (request) => deliver(request).finally(() => deliverLater(request)),
    serverError: () => breakDown(503),
    errorAfterCommit: (request) => deliver(request).then(() => breakDown(500)),
    throttled: () => breakDown(429, 'rate_limited'),
    portal: () => PORTAL,
    portalSignIn: () => ({ ...PORTAL, status: 401 }),
  };

  const network = {
    fateOf: () => 'fine',
    serverNow: Date.now,
    requests: [],
    async adapter({ method, url, params, headers, data }) {
      const request = { method, url, query: params, headers: headers.toJSON(), payload: data };
      network.requests.push(request);
      return FATES[network.fateOf(request)](request);
    },
    /** The app's own waits end, like whatever the network has held up, at `release()`. */
    sleep: later,
    /** Resolves once nothing more will happen without a `release()`. */
    async settle() {
      do await nextTurn();
      while (busy > 0);
    },
    async release() {
      delayed.splice(0).forEach((resolve) => resolve());
      await network.settle();
    },
  };
  return network;
}
