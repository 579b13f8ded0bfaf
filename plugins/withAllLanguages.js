const { withAppBuildGradle } = require("expo/config-plugins");

const GRADLE_STATEMENT = "android.bundle.language.enableSplit = false";

/**
 * Keeps every language in an install from Google Play, which otherwise has only the phone's.
 * Native notifications use the language that is chosen in the app.
 */
module.exports = function withAllLanguages(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(GRADLE_STATEMENT)) {
      gradleConfig.modResults.contents += `\n${GRADLE_STATEMENT}\n`;
    }
    return gradleConfig;
  });
};
