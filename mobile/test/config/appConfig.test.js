import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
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
async function prebuild(settings, envFile = {}) {
  const cwd = mkdtempSync(join(scratch, 'app-'));
  for (const name of NEEDED) cpSync(join(APP, name), join(cwd, name), { recursive: true });
  symlinkSync(join(APP, '../node_modules'), join(cwd, 'node_modules'), 'junction');
  const envLines = Object.entries(envFile).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(join(cwd, '.env'), envLines.join(''));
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
    cwd,
    run,
    read,
    readPlist,
    linking,
    gradle: read('android/app/build.gradle'),
    extra: JSON.parse(await run('cli', 'config', '--json')).extra,
    linked: Object.keys(linking.dependencies),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    info: readPlist('ios/Courier/Info.plist'),
    entitlements: readPlist('ios/Courier/Courier.entitlements'),
    appDelegate: read('ios/Courier/AppDelegate.swift'),
  };
}

const firebaseFiles = {
  GOOGLE_SERVICES_JSON: join(scratch, 'android.json'),
  GOOGLE_SERVICE_INFO_PLIST: join(scratch, 'ios.plist'),
};
writeFileSync(firebaseFiles.GOOGLE_SERVICES_JSON, '{}');
writeFileSync(
  firebaseFiles.GOOGLE_SERVICE_INFO_PLIST,
  '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
);
const SIGNING = {
  ANDROID_KEYSTORE: '/keys/fleet.p12',
  ANDROID_KEY_ALIAS: 'fleet',
  ANDROID_KEYSTORE_PASSWORD: 'store-hunter2',
  ANDROID_KEY_PASSWORD: 'key-hunter2',
};

const [plain, full] = await Promise.all([
  prebuild({ API_URL: ' https://example.com/ ', PRIVACY_URL: ' https://example.com/privacy ' }),
  prebuild(SIGNING, {
    ...firebaseFiles,
    API_URL: 'https://example.com',
    GOOGLE_MAPS_API_KEY: 'maps-key',
    GOOGLE_MAPS_API_KEY_ANDROID: 'android-key',
    BUILD_NUMBER: '42',
  }),
]);

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** Runs one step of a later native build, in its own environment. Resolves to its complaint, or null. */
function complaintOf([program, ...args], cwd, settings) {
  const env = { PATH: process.env.PATH, ...settings };
  return promisify(execFile)(program, args, { cwd, env }).then(
    () => null,
    (error) => error.stderr,
  );
}

function runXcodeCheck({ cwd, read }, settings) {
  const project = read('ios/Courier.xcodeproj/project.pbxproj');
  assert.match(project, /buildPhases = \([^)]*Check release settings/);
  const [, script] = project.match(/shellScript = (".*checkReleaseSettings.*");/);
  const xcode = { CONFIGURATION: 'Release', PROJECT_DIR: join(cwd, 'ios') };
  return complaintOf(['sh', '-c', JSON.parse(script)], cwd, { ...xcode, ...settings });
}

function runGradleCheck({ cwd, gradle }, settings) {
  const [, command] = gradle.match(/commandLine\((\[.*checkReleaseSettings.*\])\)/);
  return complaintOf(JSON.parse(command), cwd, settings);
}

/** The source of every module that an iOS release links. */
async function linkedIosSource({ run, linking }) {
  const { modules } = JSON.parse(await run('autolinking', 'resolve', '--platform=apple', '--json'));
  const folders = [
    ...modules.filter(({ debugOnly }) => !debugOnly).flatMap(({ pods }) => pods.map((pod) => pod.podspecDir)),
    ...Object.values(linking.dependencies).map(({ root }) => root),
  ];
  const sources = folders.flatMap(filesUnder).filter((file) => /\.(swift|mm?)$/.test(file));
  return sources.map((file) => readFileSync(file, 'utf8')).join('\n');
}

test('with no keys, the build leaves Firebase and vendor push out', () => {
  const { extra, linked, entitlements, manifest } = plain;
  assert.deepEqual(
    [extra.apiUrl, extra.hasAndroidMapsKey, extra.hasIosMapsKey, extra.hasFirebase],
    ['https://example.com', false, false, false],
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
    Object.keys(info).filter((key) => /Location|Microphone/.test(key)),
    ['NSLocationWhenInUseUsageDescription'],
  );
});

test('each Maps key and the Firebase files come from the settings, and work with scenes', () => {
  const { extra, info, manifest, linked, appDelegate } = full;
  assert.deepEqual([extra.hasAndroidMapsKey, extra.hasIosMapsKey, extra.hasFirebase], [true, true, true]);
  assert.equal(info.GMSApiKey, 'maps-key');
  assert.match(manifest, /geo\.API_KEY" android:value="android-key"/);
  assert.ok(linked.includes('@react-native-firebase/crashlytics'));
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
  assert.match(appDelegate, /GMSServices\.provideAPIKey\("maps-key"\)/);
});

test("Gradle has metaspace enough for a release's lint", () => {
  const lines = plain.read('android/gradle.properties').match(/^org\.gradle\.jvmargs=.*/gm);
  assert.deepEqual(lines, ['org.gradle.jvmargs=-Xmx2048m -XX:MaxMetaspaceSize=1024m']);
});

test('the privacy policy comes from the settings', async () => {
  assert.equal(plain.extra.privacyUrl, 'https://example.com/privacy');
  assert.match(
    await runGradleCheck(plain, { PRIVACY_URL: 'example.com' }),
    /PRIVACY_URL must start with http/,
  );
});

test('a debug build reports crashes too', () => {
  const settings = JSON.parse(readFileSync(join(APP, 'firebase.json'), 'utf8'));
  assert.equal(settings['react-native'].crashlytics_debug_enabled, true);
});

test('an address that is not one stops the build and is named', async () => {
  await assert.rejects(prebuild({ JOIN_URL: 'example.com/join' }), /JOIN_URL must start with http/);
});

test("Android's release is signed with the fleet's key, whose passwords stay out of the project", () => {
  const [signingConfigs, buildTypes] = full.gradle.split('signingConfigs {')[1].split('buildTypes {');
  assert.match(signingConfigs, /release \{\s+storeFile releaseKeystore\s+storePassword signingSetting/);
  assert.deepEqual(buildTypes.match(/signingConfigs\.\w+/g), [
    'signingConfigs.debug',
    'signingConfigs.release',
  ]);
  for (const name of Object.keys(SIGNING)) assert.ok(full.gradle.includes(`signingSetting('${name}')`), name);
  assert.match(plain.gradle, /throw new GradleException\("A release build is signed with your own key/);

  const generated = ['android', 'ios'].flatMap((folder) => filesUnder(join(full.cwd, folder)));
  assert.deepEqual(
    generated.filter((file) => readFileSync(file).includes('hunter2')),
    [],
  );
});

test('BUILD_NUMBER numbers both builds, and one that a store would refuse is named', async () => {
  assert.match(full.gradle, /versionCode 42\n/);
  assert.equal(full.info.CFBundleVersion, '42');
  assert.equal(plain.info.CFBundleVersion, '1');
  for (const BUILD_NUMBER of ['0', '1.5', '2100000001']) {
    assert.match(await runGradleCheck(plain, { BUILD_NUMBER }), /BUILD_NUMBER must be a whole number/);
  }
});

const NATIVE_BUILDS = {
  Gradle: {
    runCheck: runGradleCheck,
    ownKey: 'GOOGLE_MAPS_API_KEY_ANDROID',
    otherKey: 'GOOGLE_MAPS_API_KEY_IOS',
  },
  Xcode: {
    runCheck: runXcodeCheck,
    ownKey: 'GOOGLE_MAPS_API_KEY_IOS',
    otherKey: 'GOOGLE_MAPS_API_KEY_ANDROID',
  },
};

for (const [tool, { runCheck, ownKey, otherKey }] of Object.entries(NATIVE_BUILDS)) {
  test(`a later release build in ${tool} stops if its settings would break the app`, async () => {
    const API_URL = 'https://example.com';
    assert.match(await runCheck(plain, {}), /error: A release build needs API_URL/);
    assert.match(await runCheck(plain, { API_URL: 'http://example.com' }), /can't use plain HTTP/);
    for (const key of ['GOOGLE_MAPS_API_KEY', ownKey]) {
      assert.match(await runCheck(plain, { API_URL, [key]: 'new' }), /Maps key is set, but wasn't/);
    }
    assert.equal(await runCheck(plain, { API_URL, [otherKey]: 'new' }), null);
    assert.equal(await runCheck(full, {}), null);
  });
}

test('a debug build may use plain HTTP', async () => {
  assert.equal(await runXcodeCheck(plain, { CONFIGURATION: 'Debug', API_URL: 'http://example.com' }), null);
});

test('iOS has a text in both languages, or a reason, for each guarded API that a linked module calls', async () => {
  const needTexts = {
    NSLocationWhenInUseUsageDescription: /WhenInUseAuthorization/,
    NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
    NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
    NSMicrophoneUsageDescription: /requestRecordPermission/,
    NSCameraUsageDescription: /AVCaptureDevice/,
    NSPhotoLibraryUsageDescription: /PHPhotoLibrary.requestAuthorization/,
    NSContactsUsageDescription: /CNContactStore/,
    NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
    NSUserTrackingUsageDescription: /ATTrackingManager/,
  };
  const needReasons = {
    NSPrivacyAccessedAPICategoryFileTimestamp: /creationDate|[mM]odificationDate/,
    NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults/,
    NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
    NSPrivacyAccessedAPICategoryDiskSpace: /volumeAvailableCapacity|[sS]ystemFreeSize/,
    NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
  };
  const source = await linkedIosSource(full);
  const needed = (table) => Object.keys(table).filter((key) => table[key].test(source));

  const spanish = full.read('ios/Courier/Supporting/es.lproj/InfoPlist.strings');
  assert.ok(needed(needTexts).includes('NSMotionUsageDescription'));
  for (const key of needed(needTexts)) {
    assert.match(full.info[key], /^(?!Allow).{40}/, key);
    assert.match(spanish, new RegExp(`${key} = ".{40}`));
  }

  const privacy = full.readPlist('ios/Courier/PrivacyInfo.xcprivacy');
  const declared = privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  for (const category of needed(needReasons)) assert.ok(declared.includes(category), category);
  assert.match(JSON.stringify(privacy.NSPrivacyCollectedDataTypes), /PreciseLocation.*CrashData/);
  assert.equal(privacy.NSPrivacyTracking, false);
});
