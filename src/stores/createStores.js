import { parse } from "valibot";
import { createStore } from "zustand/vanilla";

import { STORE_SCHEMAS } from "./schemas";

const createPersistedStore = (name) =>
  createStore(() => parse(STORE_SCHEMAS[name], {}));

/** Creates the stores of one app instance, in their default state. */
export function createStores() {
  return {
    settings: createPersistedStore("settings"),
    contacts: createPersistedStore("contacts"),
    account: createPersistedStore("account"),
    location: createPersistedStore("location"),
    engine: createPersistedStore("engine"),
    outbox: createStore(() => ({ entries: {} })),
    device: createStore(() => ({
      isLoaded: false,
      permissions: {},
      isOnline: true,
      isLocating: false,
      isLocationServiceEnabled: true,
      networkCountryCode: null,
      simCountryCode: null,
      hasSim: null,
      batteryPercent: null,
      restrictions: { battery: false, exactAlarms: false, autoRevoke: false },
      isSosNotificationShown: false,
      isPowerButtonRunning: false,
    })),
    storageStatus: createStore(() => ({
      unreadableKeys: [],
      hasWriteFailure: false,
    })),
  };
}
