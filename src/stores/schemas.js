import * as v from "valibot";

export const DEFAULT_SIREN_KEYWORD = "#SOSSIREN#";

const fixSchema = v.looseObject({
  lat: v.number(),
  lon: v.number(),
  source: v.picklist(["gps", "network", "ip"]),
  takenAt: v.string(),
});

const contactSchema = v.looseObject({
  id: v.string(),
  name: v.string(),
  phone: v.nullable(v.string()),
  email: v.nullable(v.string()),
  viaSms: v.boolean(),
  viaEmail: v.boolean(),
  sirenTrigger: v.boolean(),
});

/** The persisted stores, by name. Parsing an empty object gives a store's defaults. */
export const STORE_SCHEMAS = {
  settings: v.object({
    userName: v.optional(v.string(), ""),
    messageText: v.optional(v.string(), ""),
    includeLocation: v.optional(v.boolean(), true),
    includeBattery: v.optional(v.boolean(), true),
    sendLocationUpdates: v.optional(v.boolean(), true),
    countdownSec: v.optional(
      v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(10)),
      5,
    ),
    triggers: v.optional(
      v.object({
        button: v.boolean(),
        notification: v.boolean(),
        power: v.boolean(),
      }),
      { button: true, notification: true, power: false },
    ),
    sirenKeyword: v.optional(
      v.pipe(v.string(), v.nonEmpty()),
      DEFAULT_SIREN_KEYWORD,
    ),
    remoteSirenSenders: v.optional(
      v.picklist(["off", "anyone", "contacts"]),
      "off",
    ),
    isStrobeEnabled: v.optional(v.boolean(), true),
    photoRecipients: v.optional(v.array(v.string()), []),
    testModeUntilMs: v.nullish(v.number(), null),
    homeRegion: v.nullish(v.string(), null),
    language: v.optional(v.picklist(["system", "en", "fr"]), "system"),
    theme: v.optional(v.picklist(["system", "light", "dark"]), "system"),
    lastTestAlertAt: v.nullish(v.string(), null),
    onboardingStep: v.optional(v.nullable(v.string()), "welcome"),
    dismissedUnreadableKeys: v.optional(v.array(v.string()), []),
  }),
  contacts: v.object({ contacts: v.optional(v.array(contactSchema), []) }),
  account: v.object({
    email: v.nullish(v.string(), null),
    isRevoked: v.optional(v.boolean(), false),
  }),
  location: v.object({
    fix: v.nullish(fixSchema, null),
    ipFix: v.nullish(fixSchema, null),
    chosenCountry: v.nullish(
      v.looseObject({ code: v.string(), detectedCode: v.nullable(v.string()) }),
      null,
    ),
  }),
  engine: v.object({
    seenTriggerIds: v.optional(v.array(v.string()), []),
    smsUsage: v.optional(
      v.array(
        v.object({
          atMs: v.number(),
          partCount: v.pipe(v.number(), v.integer()),
        }),
      ),
      [],
    ),
  }),
};

const isDelivery = (value) =>
  typeof value?.id === "string" && typeof value.state === "string";

/** An alert, photo mail or check-in. Only the envelope is checked, which keeps launch fast. */
export const ENTRY_SCHEMA = v.looseObject({
  id: v.string(),
  type: v.picklist(["alert", "photoMail", "checkIn"]),
  startedAt: v.string(),
  deliveries: v.custom(
    (value) => Array.isArray(value) && value.every(isDelivery),
  ),
});
