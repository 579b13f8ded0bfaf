const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Leaves background audio as the only iOS capability. expo-task-manager adds background fetch
 * and expo-notifications adds push, and the app uses neither. Mods run in reverse order, so
 * this plugin must be listed before expo-notifications.
 */
module.exports = function withIosCapabilities(config) {
  config = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ["audio"];
    return plistConfig;
  });
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
};
