const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

const SETTINGS = `
def signingSetting = { String name -> System.getenv(name) ?: findProperty(name) }
def keystorePath = signingSetting('ANDROID_KEYSTORE')
def releaseKeystore = keystorePath ? new File(projectRoot).toPath().resolve(keystorePath).toFile() : null

gradle.taskGraph.whenReady { graph ->
    if (!graph.hasTask(':app:packageRelease') && !graph.hasTask(':app:bundleRelease')) return
    def missing = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'].findAll { !signingSetting(it) }
    if (missing) {
        throw new GradleException("A release build is signed with your own key. Set \${missing.join(', ')} in the environment or in ~/.gradle/gradle.properties.")
    }
    if (!releaseKeystore.isFile()) {
        throw new GradleException("ANDROID_KEYSTORE names \${releaseKeystore}, but there is no such file.")
    }
}
`;

const SIGNING_CONFIG = `        release {
            storeFile releaseKeystore
            storePassword signingSetting('ANDROID_KEYSTORE_PASSWORD')
            keyAlias signingSetting('ANDROID_KEY_ALIAS')
            keyPassword signingSetting('ANDROID_KEY_PASSWORD') ?: signingSetting('ANDROID_KEYSTORE_PASSWORD')
        }`;

const RELEASE_SIGNER = /(buildTypes \{[\s\S]*?\brelease \{[^}]*?signingConfig signingConfigs\.)\w+/;

function insert(src, where) {
  return CodeGenerator.mergeContents({ src, comment: '//', ...where }).contents;
}

/**
 * Expo's template signs a release with a debug key that anybody has. This signs it with the fleet's own. Gradle
 * reads the settings when it builds, so none of them is written into the project.
 */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (mod) => {
    let gradle = mod.modResults.contents;
    if (!RELEASE_SIGNER.test(gradle)) throw new Error("Can't find how app/build.gradle signs a release.");
    gradle = gradle.replace(RELEASE_SIGNER, '$1release');
    gradle = insert(gradle, { tag: 'signing-settings', newSrc: SETTINGS, anchor: /^android \{/, offset: 0 });
    gradle = insert(gradle, {
      tag: 'release-key',
      newSrc: SIGNING_CONFIG,
      anchor: /signingConfigs \{/,
      offset: 1,
    });
    mod.modResults.contents = gradle;
    return mod;
  });
};
