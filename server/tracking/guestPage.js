import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Negotiator from 'negotiator';
import { diallingLink, STAGES } from '../../rules/index.js';
import { ApiError } from '../common/index.js';
import { id } from '../http/index.js';
import { readTracking } from './tracking.js';
import { WORDS } from './words.js';

const [html, css, script] = ['page.html', 'page.css', 'browser.js'].map((name) =>
  // Browsers hash inline code with Unix line ends, whatever the checkout gave it.
  readFileSync(new URL(`page/${name}`, import.meta.url), 'utf8').replaceAll('\r\n', '\n'),
);

/** The page before and after its scripts. */
const frameIn = (language) =>
  html
    .replace(/\{(\w+)\}/g, (_, name) => ({ language, ...WORDS[language] })[name])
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

function nullIfUnknown(error) {
  if (error instanceof ApiError) return null;
  throw error;
}

/** The page carries the order's present state, so it shows before its event stream has connected. */
export async function sendGuestPage(service, { params, headers }, reply) {
  const isToken = id.safeParse(params.token).success;
  const tracking = isToken ? await readTracking(service, params.token).catch(nullIfUnknown) : null;
  const liked = new Negotiator({ headers }).languages().map((tag) => tag.toLowerCase().split('-')[0]);
  const language = liked.find((code) => Object.hasOwn(WORDS, code)) ?? 'en';
  const { dispatchPhone = '', guestRefreshMs } = service.settings;
  const words = WORDS[language];
  const phone = { number: dispatchPhone, link: diallingLink(dispatchPhone) };
  const start = { tracking, now: service.clock.now(), stages: STAGES, words, phone, guestRefreshMs };
  // With no "<" left in it, a venue's name can't close the script element.
  const data = JSON.stringify(start).replaceAll('<', '\\u003c');
  const scripts = `<script id="start" type="application/json">${data}</script><script type="module">${script}</script>`;
  return reply
    .code(tracking ? 200 : 404)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .header('vary', 'accept-language')
    .send(frameIn(language).join(scripts));
}
