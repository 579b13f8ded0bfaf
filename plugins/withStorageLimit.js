const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const MAX_DATABASE_SIZE_MB = 100;

/** Raises AsyncStorage's Android limit of 6 MB. Once a long history reaches it, every write fails. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: `${MAX_DATABASE_SIZE_MB}` },
    ];
    return gradleConfig;
  });
};
