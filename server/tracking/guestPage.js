import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Negotiator from 'negotiator';
import { diallingLink, STAGES } from '../../rules/index.js';
import { ApiError } from '../common/index.js';
import { id } from '../http/index.js';
import { readTracking } from './tracking.js';
import { WORDS } from './words.js';

const COMMENTS = /^ *(\/\/.*|\/\*[^]*?\*\/)\n/gm;

/** Browsers hash inline code with Unix line ends, whatever the checkout gave it. Indents and comments only add weight. */
function readPart(name) {
  const text = readFileSync(new URL(`page/${name}`, import.meta.url), 'utf8');
  return text.replace(/\r?\n */g, '\n').replace(COMMENTS, '');
}

const html = readPart('page.html');
const css = readPart('page.css');
// The page is one request, so the module that its script imports is put in place of the import.
const script = readPart('browser.js').replace(/^import .*/m, () => readPart('view.js'));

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

function languageFor(headers) {
  const liked = new Negotiator({ headers }).languages().map((tag) => tag.toLowerCase().split('-')[0]);
  return liked.find((code) => Object.hasOwn(WORDS, code)) ?? 'en';
}

function renderPage(language, start) {
  const texts = { language, ...WORDS[language] };
  // With no "<" left in it, a venue's name can't close the script element.
  const data = JSON.stringify(start).replaceAll('<', '\\u003c');
  const scripts = [
    `<script id="start" type="application/json">${data}</script>`,
    `<script type="module">${script}</script>`,
  ];
  // Replacements are functions, so that a "$" in them means nothing.
  return html
    .replace(/\{(\w+)\}/g, (_, name) => texts[name])
    .replace('<!--style-->', () => `<style>${css}</style>`)
    .replace('<!--scripts-->', () => scripts.join(''));
}

/** The page carries the order's present state, so it shows before its event stream has connected. */
export async function sendGuestPage(service, { params, headers }, reply) {
  // A messenger may take a sentence's full stop or closing bracket for part of the link.
  const token = params.token.replace(/[^\w-]+$/, '');
  const isToken = id.safeParse(token).success;
  const tracking = isToken ? await readTracking(service, token).catch(nullIfUnknown) : null;
  const language = languageFor(headers);
  const { dispatchPhone = '', guestRefreshMs } = service.settings;
  const page = renderPage(language, {
    token,
    tracking,
    now: service.clock.now(),
    stages: STAGES,
    words: WORDS[language],
    phone: { number: dispatchPhone, link: diallingLink(dispatchPhone) },
    guestRefreshMs,
  });
  return reply
    .code(tracking ? 200 : 404)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .header('vary', 'accept-language')
    .send(page);
}
