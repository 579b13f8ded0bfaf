const { execFileSync } = require("node:child_process");
const path = require("node:path");

const withApiUrlCheck = require("./withApiUrlCheck");
const withRemoteSirenSetting = require("./withRemoteSirenSetting");

const RECEIVE_SMS = "android.permission.RECEIVE_SMS";

/** Runs every config plugin, as prebuild does, without writing the native projects. */
function introspectConfig(remoteSirenSetting) {
  const output = execFileSync(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      cwd: path.join(__dirname, ".."),
      env: { ...process.env, WAYFLARE_REMOTE_SIREN: remoteSirenSetting },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ios };
}

function getNames(elements = [], { isRemoved }) {
  return elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"])
    .sort();
}

afterEach(() => jest.restoreAllMocks());

describe("default build", () => {
  let config, manifest, ios;

  beforeAll(() => {
    ({ config, manifest, ios } = introspectConfig("on"));
  });

  it("adds only the Android permissions that the app uses", () => {
    expect(getNames(manifest["uses-permission"], { isRemoved: false })).toEqual(
      [
        "ACCESS_BACKGROUND_LOCATION",
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "CAMERA",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "INTERNET",
        "MODIFY_AUDIO_SETTINGS",
        "READ_CONTACTS",
        "VIBRATE",
      ].map((name) => `android.permission.${name}`),
    );
  });

  it.each([
    "READ_EXTERNAL_STORAGE",
    "READ_PHONE_STATE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS",
  ])("removes %s from the libraries' manifests", (name) => {
    expect(
      getNames(manifest["uses-permission"], { isRemoved: true }),
    ).toContain(`android.permission.${name}`);
  });

  it("keeps RECEIVE_SMS", () => {
    expect(
      getNames(manifest["uses-permission"], { isRemoved: true }),
    ).not.toContain(RECEIVE_SMS);
  });

  it("disables Android backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("raises the Android storage limit", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual(
      {
        type: "property",
        key: "AsyncStorage_db_size_in_MB",
        value: "100",
      },
    );
  });

  it("does not show the app above the lock screen", () => {
    expect(manifest.application[0].activity[0].$).not.toHaveProperty(
      "android:showWhenLocked",
    );
  });

  it("declares audio as the only iOS background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  it("declares no iOS entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });

  it.each(["NSMicrophoneUsageDescription", "NSMotionUsageDescription"])(
    "declares %s for a library's unused API",
    (key) => {
      expect(ios.infoPlist[key]).toContain("Wayflare never");
    },
  );

  it.each(["en", "fr"])("explains each iOS permission in %s", (language) => {
    // expo-dev-launcher removes the local network key from release builds.
    const usageKeys = Object.keys(ios.infoPlist).filter(
      (key) =>
        key.endsWith("UsageDescription") &&
        key !== "NSLocalNetworkUsageDescription",
    );

    expect(usageKeys.sort()).toEqual(
      Object.keys(config.locales[language].ios).sort(),
    );
  });
});

describe("WAYFLARE_REMOTE_SIREN", () => {
  it("removes RECEIVE_SMS and its receiver when off", () => {
    const { manifest } = introspectConfig("off");

    expect(
      getNames(manifest["uses-permission"], { isRemoved: true }),
    ).toContain(RECEIVE_SMS);
    expect(
      getNames(manifest.application[0].receiver, { isRemoved: true }),
    ).toEqual(["app.wayflare.android.siren.IncomingSmsReceiver"]);
  });

  it("rejects any value but on and off", () => {
    jest.replaceProperty(process, "env", { WAYFLARE_REMOTE_SIREN: "false" });

    expect(() => withRemoteSirenSetting({})).toThrow('received "false"');
  });
});

describe("EXPO_PUBLIC_API_URL", () => {
  function setEnvironment(nodeEnv, apiUrl) {
    jest.replaceProperty(process, "env", {
      NODE_ENV: nodeEnv,
      EXPO_PUBLIC_API_URL: apiUrl,
    });
  }

  it.each([undefined, "", "api.example.com", "http://api.example.com"])(
    "rejects %p in production",
    (apiUrl) => {
      setEnvironment("production", apiUrl);

      expect(() => withApiUrlCheck({})).toThrow("must be an https:// URL");
    },
  );

  it.each([
    ["production", "https://api.example.com"],
    ["development", "http://192.168.1.2:8000"],
    ["development", undefined],
  ])("in %s, accepts %p", (nodeEnv, apiUrl) => {
    setEnvironment(nodeEnv, apiUrl);

    expect(withApiUrlCheck({ name: "Wayflare" })).toEqual({ name: "Wayflare" });
  });
});
