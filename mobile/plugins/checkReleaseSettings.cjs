// Gradle and Xcode run this before a release build. Each native build reads app.config.js afresh, so the settings
// that prebuild had may have gone. The arguments are the platform, and the flags of `extra` that were true at
// prebuild.
const { join } = require('node:path');
const { getConfig } = require('expo/config');
const { loadEnvFiles } = require('./loadEnvFiles.cjs');

/** The app crashes if it believes in a map or in Firebase that the native project lacks. */
const NATIVE_FLAGS = {
  android: { hasAndroidMapsKey: "Android's Maps key", hasFirebase: 'GOOGLE_SERVICES_JSON' },
  ios: { hasIosMapsKey: "iOS's Maps key", hasFirebase: 'GOOGLE_SERVICE_INFO_PLIST' },
};

function findProblems(extra, [platform, ...flagsAtPrebuild]) {
  const problems = [];
  if (!extra.apiUrl) {
    problems.push("A release build needs API_URL, the server's https:// address. Set it in mobile/.env.");
  } else if (!extra.apiUrl.startsWith('https://')) {
    problems.push(`A release build can't use plain HTTP, but API_URL is ${extra.apiUrl}. Use https://.`);
  }
  for (const [flag, setting] of Object.entries(NATIVE_FLAGS[platform])) {
    if (extra[flag] === flagsAtPrebuild.includes(flag)) continue;
    const change = extra[flag] ? "is set, but wasn't" : "isn't set, but was";
    problems.push(`${setting} ${change} at prebuild. Keep it in mobile/.env, and run prebuild again.`);
  }
  return problems;
}

function fail(problem) {
  // Xcode shows a line that starts like this as the build's error.
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}

try {
  loadEnvFiles();
  const { extra } = getConfig(join(__dirname, '..'), { skipPlugins: true }).exp;
  findProblems(extra, process.argv.slice(2)).forEach(fail);
} catch (error) {
  fail(error.message);
}
