const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const RECEIVER_NAME = "app.wayflare.android.siren.IncomingSmsReceiver";

/** WAYFLARE_REMOTE_SIREN=off removes RECEIVE_SMS and its receiver from the merged manifest. */
module.exports = function withRemoteSirenSetting(config) {
  const setting = process.env.WAYFLARE_REMOTE_SIREN ?? "on";
  if (setting === "on") {
    return config;
  }
  if (setting !== "off") {
    throw new Error(
      `WAYFLARE_REMOTE_SIREN must be "on" or "off"; received "${setting}".`,
    );
  }

  config = AndroidConfig.Permissions.withBlockedPermissions(config, [
    "android.permission.RECEIVE_SMS",
  ]);
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$["android:name"] !== RECEIVER_NAME,
    );
    application.receiver = [
      ...otherReceivers,
      { $: { "android:name": RECEIVER_NAME, "tools:node": "remove" } },
    ];
    return manifestConfig;
  });
};
