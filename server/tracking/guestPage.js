import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isOver, STAGES, STATUSES } from '../../rules/index.js';
import { ApiError } from '../common/errors.js';
import { id } from '../http/fields.js';
import { readTracking } from './tracking.js';

const [html, css, script] = ['page.html', 'page.css', 'browser.js'].map((name) =>
  // Browsers hash inline code with Unix line ends, whatever the checkout gave it.
  readFileSync(new URL(`page/${name}`, import.meta.url), 'utf8').replaceAll('\r\n', '\n'),
);
const [beforeScripts, afterScripts] = html
  .replace('<!--style-->', () => `<style>${css}</style>`)
  .split('<!--scripts-->');

const hashOf = (code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;
const POLICY = [
  "default-src 'none'",
  `style-src ${hashOf(css)}`,
  `script-src ${hashOf(script)}`,
  "connect-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

async function trackingOrNull(service, token) {
  try {
    return id.safeParse(token).success ? await readTracking(service, token) : null;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** The page carries the order's present state, so it shows before its event stream has connected. */
export async function sendGuestPage(service, token, reply) {
  const tracking = await trackingOrNull(service, token);
  const start = { tracking, now: service.clock.now(), stages: STAGES, endings: STATUSES.filter(isOver) };
  // With no "<" left in it, a venue's name can't close the script element.
  const data = JSON.stringify(start).replaceAll('<', '\\u003c');
  const scripts = `<script id="start" type="application/json">${data}</script><script type="module">${script}</script>`;
  return reply
    .code(tracking ? 200 : 404)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(beforeScripts + scripts + afterScripts);
}
