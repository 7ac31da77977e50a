const { createRequire } = require('node:module');
const { join } = require('node:path');

const requireFromExpo = createRequire(require.resolve('expo-constants/package.json'));

/** Adds mobile/.env to the environment as Expo does, for scripts that Gradle, CocoaPods or Xcode starts. */
exports.loadEnvFiles = function loadEnvFiles() {
  requireFromExpo('@expo/env').load(join(__dirname, '..'), { silent: true });
};
