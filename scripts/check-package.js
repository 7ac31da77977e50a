// Installs the package outside the checkout, from a tarball and from a git URL, and delivers an order on each.
// An argument of "tarball" or "git" checks only that one. The git URL gives the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO_COURIERS, DEMO_PASSWORD } from '../server/demo/seed.js';
import { CENTRE, succeeding } from '../server/test/support/client.js';
import { actAs } from '../server/test/support/courier.js';
import { launchServer } from '../server/test/support/program.js';
import { lookUp, temporaryFolder } from '../server/test/support/setup.js';
import { ROOT } from './support/run.js';

const npm = (args, cwd) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

const SOURCES = {
  tarball() {
    const folder = temporaryFolder();
    npm(['pack', '--loglevel=warn', '--pack-destination', folder], ROOT);
    return join(folder, readdirSync(folder)[0]);
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

function install(source) {
  const project = temporaryFolder();
  writeFileSync(join(project, 'package.json'), '{ "private": true }');
  npm(['install', source], project);
  const modules = join(project, 'node_modules');
  for (const unwanted of [
    'expo',
    'react-native',
    'courier-delivery/mobile',
    'courier-delivery/server/test',
  ]) {
    assert.ok(!existsSync(join(modules, unwanted)), `The install holds ${unwanted}`);
  }
  return { program: join(modules, '.bin/courier-delivery'), dataDir: join(project, 'data') };
}

async function download(url) {
  const reply = await fetch(url);
  assert.equal(reply.status, 200, url);
  return reply.text();
}

/** Fetches the app's page, its scripts, and every font, picture and sound that they name. */
async function checkWebApp({ url }) {
  const scripts = [...(await download(url)).matchAll(/<script src="([^"]+)"/g)];
  assert.ok(scripts.length > 0, 'The page loads no script');
  for (const [, script] of scripts) {
    const assets = (await download(url + script)).matchAll(/"(\/assets\/[^"]+\.\w+)"/g);
    for (const [, asset] of assets) await download(url + asset);
  }
}

/** Fetches the demo's page, what it loads, and its phone. */
async function checkDemoPage({ url }) {
  const parts = [...(await download(`${url}/demo`)).matchAll(/"(\/demo\/[^"]+)"/g)];
  assert.ok(parts.length > 0, "The demo's page loads nothing");
  for (const [, part] of parts) await download(url + part);
  const [, font] = /url\("(.+?)"\)/.exec(await download(`${url}/demo/fonts.css`));
  await download(url + font);
  assert.match(await download(`${url}/demo/phone`), /standIns\.js/);
}

async function checkDelivery(server) {
  const courier = actAs({}, await server.signIn({ login: DEMO_COURIERS[0].login, password: DEMO_PASSWORD }));
  await succeeding(courier.call('POST', '/presence/start', CENTRE));
  const [offer] = await courier.get('/orders?scope=available');
  const { venue, guestLat, guestLon } = offer;
  const route = await courier.get(`/route?from=${venue.lat},${venue.lon}&to=${guestLat},${guestLon}`);
  assert.equal(route.estimated, false);

  await courier.bringTo(offer, 'delivered');
  const { trackingToken } = await lookUp(server, offer);
  assert.match(await download(`${server.url}/t/${trackingToken}`), /"status":"delivered"/);
}

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  assert.ok(name in SOURCES, `Name one of: ${Object.keys(SOURCES).join(', ')}`);
  console.log(`Installing from ${name}`);
  const { program, dataDir } = install(SOURCES[name]());
  const server = await launchServer(['demo'], { DATA_DIR: dataDir }, [program]);
  try {
    await checkWebApp(server);
    await checkDemoPage(server);
    await checkDelivery(server);
  } finally {
    await server.stop();
  }
  console.log(`Installed from ${name}: the demo serves its page and the app, and an order was delivered.`);
}
