const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const JVM_ARGUMENTS = '-Xmx2048m -XX:MaxMetaspaceSize=1024m';

/** Expo's template allows Gradle 512 MB of metaspace, which a release's lintVitalAnalyzeRelease can run out of. */
module.exports = function withMoreMetaspace(config) {
  return withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'org.gradle.jvmargs', JVM_ARGUMENTS);
    return mod;
  });
};
