import { z } from "zod";

export const DEFAULT_SIREN_KEYWORD = "#SOSSIREN#";

const optionalString = z.string().nullable().default(null);

const fixSchema = z.looseObject({
  lat: z.number(),
  lon: z.number(),
  source: z.enum(["gps", "network", "ip"]),
  takenAt: z.string(),
});

const contactSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  viaSms: z.boolean(),
  viaEmail: z.boolean(),
  sirenTrigger: z.boolean(),
});

/** The persisted stores, by name. Parsing an empty object gives a store's defaults. */
export const STORE_SCHEMAS = {
  settings: z.object({
    userName: z.string().default(""),
    messageText: z.string().default(""),
    includeLocation: z.boolean().default(true),
    includeBattery: z.boolean().default(true),
    sendLocationUpdates: z.boolean().default(true),
    countdownSec: z.int().min(0).max(10).default(5),
    triggers: z
      .object({
        button: z.boolean(),
        notification: z.boolean(),
        power: z.boolean(),
      })
      .default({ button: true, notification: true, power: false }),
    sirenKeyword: z.string().min(1).default(DEFAULT_SIREN_KEYWORD),
    remoteSirenSenders: z.enum(["off", "anyone", "contacts"]).default("off"),
    isStrobeEnabled: z.boolean().default(true),
    photoRecipients: z.array(z.string()).default([]),
    testModeUntilMs: z.number().nullable().default(null),
    homeRegion: optionalString,
    language: z.enum(["system", "en", "fr"]).default("system"),
    theme: z.enum(["system", "light", "dark"]).default("system"),
    lastTestAlertAt: optionalString,
    onboardingStep: z.string().nullable().default("welcome"),
    dismissedUnreadableKeys: z.array(z.string()).default([]),
  }),
  contacts: z.object({ contacts: z.array(contactSchema).default([]) }),
  account: z.object({
    email: optionalString,
    isRevoked: z.boolean().default(false),
  }),
  location: z.object({
    fix: fixSchema.nullable().default(null),
    ipFix: fixSchema.nullable().default(null),
    chosenCountry: z
      .looseObject({ code: z.string(), detectedCode: z.string().nullable() })
      .nullable()
      .default(null),
  }),
  engine: z.object({
    seenTriggerIds: z.array(z.string()).default([]),
    smsUsage: z
      .array(z.object({ atMs: z.number(), partCount: z.int() }))
      .default([]),
  }),
};

const isDelivery = (value) =>
  typeof value?.id === "string" && typeof value.state === "string";

/** An alert, photo mail or check-in. Only the envelope is checked, which keeps launch fast. */
export const ENTRY_SCHEMA = z.looseObject({
  id: z.string(),
  type: z.enum(["alert", "photoMail", "checkIn"]),
  startedAt: z.string(),
  deliveries: z.array(z.custom(isDelivery)),
});
