import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

const { resolve } = createRequire(import.meta.url);

async function runTool(tool, args, settings) {
  const { stdout } = await promisify(execFile)(process.execPath, [resolve(tool), ...args, '--json'], {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return JSON.parse(stdout);
}

/** The native settings as the config plugins leave them, and the libraries that a build would link. */
async function nativeProject(settings) {
  const config = await runTool('expo/bin/cli', ['config', '--type=introspect'], settings);
  const linked = await runTool('expo/bin/autolinking', ['react-native-config', '--platform=ios'], settings);
  const { ios, android } = config._internal.modResults;
  return {
    extra: config.extra,
    ios,
    manifest: JSON.stringify(android.manifest),
    linked: Object.keys(linked.dependencies),
  };
}

test('with no keys, the build leaves Firebase out, and asks only for foreground location', async () => {
  const { extra, ios, manifest, linked } = await nativeProject({ API_URL: ' https://example.com/ ' });
  assert.deepEqual(
    [extra.apiUrl, extra.hasMapsKey, extra.hasFirebase],
    ['https://example.com', false, false],
  );
  assert.deepEqual(
    linked.filter((name) => name.includes('firebase')),
    [],
  );
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /Location|Microphone|Motion/.test(key)),
    ['NSLocationWhenInUseUsageDescription'],
  );
  assert.deepEqual(ios.entitlements, {});
  assert.doesNotMatch(manifest, /RECORD_AUDIO|BACKGROUND_LOCATION/);
  assert.match(manifest, /firebase_messaging_auto_init_enabled","android:value":"false"/);
});

test('the Maps key and the Firebase files come from the environment', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'courier-config-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const files = {
    GOOGLE_SERVICES_JSON: join(folder, 'android.json'),
    GOOGLE_SERVICE_INFO_PLIST: join(folder, 'ios.plist'),
  };
  writeFileSync(files.GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(
    files.GOOGLE_SERVICE_INFO_PLIST,
    '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
  );

  const { extra, ios, manifest, linked } = await nativeProject({ ...files, GOOGLE_MAPS_API_KEY: 'maps-key' });
  assert.deepEqual([extra.hasMapsKey, extra.hasFirebase, ios.infoPlist.GMSApiKey], [true, true, 'maps-key']);
  assert.match(manifest, /geo\.API_KEY","android:value":"maps-key"/);
  assert.ok(linked.includes('@react-native-firebase/crashlytics'));
});

test('an address that is not one stops the build and is named', async () => {
  await assert.rejects(nativeProject({ JOIN_URL: 'example.com/join' }), /JOIN_URL must start with http/);
});
