const { CodeGenerator, withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const SCRIPT = 'plugins/checkReleaseSettings.cjs';
const XCODE_PHASE = 'Check release settings';

const gradleCheck = (flags) => `
gradle.taskGraph.whenReady { graph ->
    if (!graph.hasTask(':app:packageRelease') && !graph.hasTask(':app:bundleRelease')) return
    def settingsCheck = providers.exec {
        workingDir(projectRoot)
        commandLine(${JSON.stringify(['node', SCRIPT, 'android', ...flags])})
        ignoreExitValue = true
    }
    if (settingsCheck.result.get().exitValue != 0) {
        throw new GradleException(settingsCheck.standardError.asText.get().trim())
    }
}
`;

const xcodeCheck = (flags) => `case "$CONFIGURATION" in *Debug*) exit 0 ;; esac
cd "$PROJECT_DIR"
. ./.xcode.env
if [ -f .xcode.env.local ]; then . ./.xcode.env.local; fi
"$NODE_BINARY" ../${SCRIPT} ios ${flags.join(' ')}
`;

function withGradleCheck(config, flags) {
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: gradleCheck(flags),
      tag: 'release-check',
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}

function withXcodeCheck(config, flags) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const kind = 'PBXShellScriptBuildPhase';
    const emptyScript = { shellPath: '/bin/sh', shellScript: '' };
    const phase =
      project.pbxItemByComment(XCODE_PHASE, kind) ??
      project.addBuildPhase([], kind, XCODE_PHASE, project.getFirstTarget().uuid, emptyScript).buildPhase;
    phase.shellScript = JSON.stringify(xcodeCheck(flags));
    phase.alwaysOutOfDate = 1;
    return mod;
  });
}

/** Stops a release build whose settings would give an app that crashes or can't connect. */
module.exports = function withReleaseCheck(config) {
  const flags = Object.keys(config.extra).filter((name) => config.extra[name] === true);
  return withXcodeCheck(withGradleCheck(config, flags), flags);
};
