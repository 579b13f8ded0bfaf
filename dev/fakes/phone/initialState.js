import { PHONE_BOOK_ENTRIES, POSITIONS, PRODUCTS } from "../../sampleData";

/** What a test or the control panel sets. */
const CONDITIONS = {
  /** "android" or "ios". Capability flags are read when a process starts. */
  platform: "android",
  isForeground: true,
  locales: [{ languageCode: "en", regionCode: "FR" }],
  batteryPercent: 64,
  hasSoundFailure: false,

  permissions: {
    location: "granted",
    backgroundLocation: "granted",
    sendSms: "granted",
    receiveSms: "granted",
    notifications: "granted",
    camera: "granted",
    contacts: "granted",
  },
  /** The user's answer to a permission request: "granted", "denied" or "blocked". */
  permissionAnswer: "granted",
  restrictions: { battery: false, exactAlarms: false, autoRevoke: false },
  /** The system does not let the power-button service start. */
  isPowerButtonStartRefused: false,

  isOnline: true,
  hasSignal: true,
  simCount: 1,
  simCountryCode: "FR",
  networkCountryCode: "FR",
  canDial: true,

  isLocationServiceEnabled: true,
  /** What the GPS measures. With null, a request waits for its timeout. */
  position: POSITIONS.lyon,
  fixDelayMs: 0,
  /** A request never settles, not even at its timeout. */
  isGpsHung: false,
  lastKnownFix: null,

  /** Outcomes are keys of SMS_OUTCOMES in ../sms.js. The first match below applies. */
  nextSmsOutcomes: [],
  smsOutcomeByPhone: {},
  smsOutcomeBySimIndex: {},
  smsOutcome: "sent",
  smsReportDelayMs: 0,
  /**
   * "sent", "cancelled", "unknown", "error", or "open" until it is set to one of those.
   * Android's composer reports "unknown" for each of the first three.
   */
  composerResult: "sent",

  storage: {},
  secureStorage: {},
  hasStorageWriteFailure: false,
  storageKeysWithReadFailure: [],

  /** The entry that the user picks, or null to cancel. */
  phoneBookEntry: PHONE_BOOK_ENTRIES.oneNumber,
  products: PRODUCTS,
  /** "purchased", "cancelled" or "error". */
  purchaseResult: "purchased",
  hasStoreFailure: false,
  purchasedProductIds: [],
};

/** What the app did, oldest first. */
const RECORDS = {
  /** Every hand-off: `{ attemptId, phone, text, simIndex, partCount, outcome, atMs }`. */
  smsAttempts: [],
  /** Texts that reached their recipient whole: `{ phone, text, partCount, atMs }`. */
  sentTexts: [],
  smsReports: [],
  composerCalls: [],
  dialledNumbers: [],
  sharedTexts: [],
  copiedTexts: [],
  openedUrls: [],
  /** "app", "location", "systemEmergency" or the name of a restriction. */
  openedSettings: [],
  permissionRequests: [],
  fixRequestCount: 0,
  vibrations: [],
  commands: [],

  nativeLanguage: null,
  reminders: [],
  shownReminders: [],
  isPeriodicWakeUpEnabled: false,
  isPowerButtonEnabled: false,
  remoteSirenConfig: null,
  incomingAlert: null,
};

/** Lost when the app's process ends. */
export const PROCESS_STATE = {
  serviceStatus: null,
  playingSound: null,
  isTorchOn: false,
  isKeptAwake: false,
  isSplashHidden: false,
  isPowerPracticeEnabled: false,
  lastPracticePress: null,
};

/** Lost at a reboot. */
export const BOOT_STATE = {
  sosNotification: null,
  wakeUp: { atMs: null, whenOnline: false },
  isPowerButtonRunning: false,
  powerPressTimesMs: [],
};

export const INITIAL_STATE = {
  ...CONDITIONS,
  ...RECORDS,
  ...PROCESS_STATE,
  ...BOOT_STATE,
};
