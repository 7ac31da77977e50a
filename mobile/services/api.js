import { create } from 'axios';

const TIMEOUT_MS = 10_000;

function classify(response) {
  const serverTime = Number(response?.headers['x-server-time']);
  const body = response?.data;
  // A Wi-Fi portal or a proxy can answer with any status, but not with our header and our JSON.
  if (!serverTime || typeof body !== 'object' || body === null) return { kind: 'unreachable' };

  const { status } = response;
  if (status < 300) return { kind: 'ok', serverTime, data: body };
  if (status === 401) return { kind: 'unauthorized', serverTime, reason: body.reason ?? body.endedBecause };
  const passing = status === 408 || status === 429 || status >= 500 || !body.code;
  return { kind: passing ? 'failing' : 'refused', serverTime, code: body.code, order: body.order };
}

/**
 * Returns a function that makes one call and resolves to `{kind, ...}`: ok, refused, unauthorized, failing
 * or unreachable. It never throws, so an axios error, with its token and guest details, goes no further.
 */
export function createApi(options) {
  const http = create({ timeout: TIMEOUT_MS, validateStatus: null, ...options });
  return ({ token, ...request }) =>
    http
      .request({ ...request, headers: token ? { Authorization: `Bearer ${token}` } : {} })
      .then(classify, () => classify(null));
}
