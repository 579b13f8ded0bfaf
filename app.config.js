const { version } = require("./package.json");
const blockedPermissions = require("./plugins/blockedPermissions.json");
const permissionTexts = require("./plugins/permissionTexts.json");

const APPLICATION_ID = "app.wayflare";
const IMAGE_DIRECTORY = "./src/assets/images";

module.exports = {
  name: "Wayflare",
  slug: "wayflare",
  scheme: "wayflare",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: {
    en: { ios: permissionTexts.en },
    fr: { ios: permissionTexts.fr },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would send the messages that were queued when it was taken.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
      backgroundColor: "#1864ab",
    },
    blockedPermissions,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ["tel"] },
  },
  // App Store Connect requires the microphone and motion texts below, although neither API is used.
  plugins: [
    "./plugins/withAllLanguages",
    "./plugins/withApiUrlCheck",
    "./plugins/withIosCapabilities",
    "./plugins/withRemoteSirenSetting",
    "./plugins/withStorageLimit",
    [
      "expo-audio",
      {
        microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
        // This option also adds an Android service. withIosCapabilities sets the iOS mode alone.
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-contacts",
      { contactsPermission: permissionTexts.en.NSContactsUsageDescription },
    ],
    [
      "expo-localization",
      { supportedLocales: Object.keys(permissionTexts), supportsRTL: false },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-notifications",
      {
        icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
        color: "#c92a2a",
        // Copied to res/raw on Android and to the main bundle on iOS, where the players read them.
        sounds: [
          "./src/assets/sounds/siren.wav",
          "./src/assets/sounds/whistle.wav",
        ],
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: "#f0f4f8",
        dark: { backgroundColor: "#0e1621" },
      },
    ],
  ],
};
