import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const { resolve } = createRequire(import.meta.url);
const APP = fileURLToPath(new URL('../..', import.meta.url));
const NEEDED = ['app.config.js', 'package.json', 'react-native.config.js', 'assets', 'locales', 'plugins'];

const scratch = mkdtempSync(join(tmpdir(), 'courier-config-'));
after(() => rmSync(scratch, { recursive: true }));

/** Runs prebuild on a copy of the app's configuration. Resolves to what it wrote, and what a build would link. */
async function prebuild(settings) {
  const cwd = mkdtempSync(join(scratch, 'app-'));
  for (const name of NEEDED) cpSync(join(APP, name), join(cwd, name), { recursive: true });
  symlinkSync(join(APP, '../node_modules'), join(cwd, 'node_modules'), 'junction');
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  const run = async (tool, ...args) =>
    (await promisify(execFile)(process.execPath, [resolve(`expo/bin/${tool}`), ...args], { cwd, env }))
      .stdout;
  const read = (path) => readFileSync(join(cwd, path), 'utf8');
  const readPlist = (path) => ({
    ...createRequire(resolve('expo'))('@expo/plist').default.parse(read(path)),
  });

  await run('cli', 'prebuild', '--no-install', '--template', resolve('expo/template.tgz'));
  const linking = JSON.parse(await run('autolinking', 'react-native-config', '--platform=ios', '--json'));
  return {
    read,
    extra: JSON.parse(await run('cli', 'config', '--json')).extra,
    linked: Object.keys(linking.dependencies),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    info: readPlist('ios/Courier/Info.plist'),
    entitlements: readPlist('ios/Courier/Courier.entitlements'),
    appDelegate: read('ios/Courier/AppDelegate.swift'),
  };
}

const plain = await prebuild({ API_URL: ' https://example.com/ ' });

test('with no keys, the build leaves Firebase and vendor push out', () => {
  const { extra, linked, entitlements, manifest } = plain;
  assert.deepEqual(
    [extra.apiUrl, extra.hasMapsKey, extra.hasFirebase],
    ['https://example.com', false, false],
  );
  assert.deepEqual(
    linked.filter((name) => name.includes('firebase')),
    [],
  );
  assert.deepEqual(entitlements, {});
  assert.match(manifest, /firebase_messaging_auto_init_enabled" android:value="false"/);
});

test('Android gets a location service and exact alarms, but no background location and no overlay', () => {
  const asked = [
    ...plain.manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"(.*?)>/g),
  ];
  const names = (removed) =>
    asked
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
      .map(([, name]) => name)
      .sort();
  assert.deepEqual(names(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.deepEqual(names(true), ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE']);
});

test("Android copies none of the app's data to a backup or a new phone", () => {
  assert.match(plain.manifest, /android:allowBackup="false"/);
  const [, name] = plain.manifest.match(/android:dataExtractionRules="@xml\/(\w+)"/);
  const rules = plain.read(`android/app/src/main/res/xml/${name}.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.match(rules, new RegExp(`<${way}>.*<exclude domain="${domain}" path="." />.*</${way}>`));
    }
  }
});

test('iOS starts in a scene, and keeps location running with only the "while using" permission', () => {
  const { info, appDelegate } = plain;
  assert.match(JSON.stringify(info.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.ok(info.UIBackgroundModes.includes('location'));
  assert.deepEqual(
    Object.keys(info).filter((key) => /Location|Microphone|Motion/.test(key)),
    ['NSLocationWhenInUseUsageDescription'],
  );
});

test('the Maps key and the Firebase files come from the environment, and work with scenes', async () => {
  const files = {
    GOOGLE_SERVICES_JSON: join(scratch, 'android.json'),
    GOOGLE_SERVICE_INFO_PLIST: join(scratch, 'ios.plist'),
  };
  writeFileSync(files.GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(
    files.GOOGLE_SERVICE_INFO_PLIST,
    '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
  );

  const { extra, info, manifest, linked, appDelegate } = await prebuild({
    ...files,
    GOOGLE_MAPS_API_KEY: 'maps-key',
  });
  assert.deepEqual([extra.hasMapsKey, extra.hasFirebase, info.GMSApiKey], [true, true, 'maps-key']);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
  assert.ok(linked.includes('@react-native-firebase/crashlytics'));
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
  assert.match(appDelegate, /GMSServices\.provideAPIKey\("maps-key"\)/);
});

test('a debug build reports crashes too', () => {
  const settings = JSON.parse(readFileSync(join(APP, 'firebase.json'), 'utf8'));
  assert.equal(settings['react-native'].crashlytics_debug_enabled, true);
});

test('an address that is not one stops the build and is named', async () => {
  await assert.rejects(prebuild({ JOIN_URL: 'example.com/join' }), /JOIN_URL must start with http/);
});
