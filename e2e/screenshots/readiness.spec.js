import { CONTACTS } from "../../dev/sampleData";
import { test } from "../support/fixtures";

const READY_PHONE = {
  contacts: [CONTACTS.smsOnly, CONTACTS.smsAndEmail, CONTACTS.withSiren],
  isSignedIn: true,
  settings: { lastTestAlertAt: new Date().toISOString() },
};

const PHONE_STATES = {
  ready: {},
  tips: {
    settings: {},
    restrictions: { battery: true, exactAlarms: true, autoRevoke: true },
  },
  "sms-blocked": {
    contacts: [CONTACTS.smsOnly],
    permissions: { sendSms: "blocked", location: "denied" },
  },
  "ios-signed-out": {
    platform: "ios",
    isSignedIn: false,
    isLocationServiceEnabled: false,
  },
  storage: { storage: { "outbox/broken": "{" }, hasStorageWriteFailure: true },
};

for (const [name, options] of Object.entries(PHONE_STATES)) {
  test(`readiness: ${name}`, async ({ app, capture }) => {
    await app.open({ ...READY_PHONE, ...options });
    await capture(`readiness-${name}-home`);

    await app.navigate("Readiness");
    await capture(`readiness-${name}`);
  });
}
