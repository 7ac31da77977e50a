const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build has the app's settings inside transformed code, which Metro would otherwise serve stale.
config.cacheVersion = JSON.stringify(getConfig(__dirname).exp.extra);

module.exports = config;
