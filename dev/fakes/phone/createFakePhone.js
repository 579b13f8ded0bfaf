import { createStore } from "zustand/vanilla";

import { createFakeApi } from "../api";
import { createFakePhotos } from "../photos";
import { createProcess } from "./createProcess";
import { createUserActions } from "./createUserActions";
import { BOOT_STATE, INITIAL_STATE, PROCESS_STATE } from "./initialState";
import { startAlarms } from "./startAlarms";

const MERGED_KEYS = ["permissions", "restrictions", "wakeUp"];

function mergeState(state, changes) {
  const nextState = { ...state };
  for (const [key, value] of Object.entries(changes)) {
    if (!(key in INITIAL_STATE)) {
      throw new Error(`Unknown phone state "${key}"; see initialState.js.`);
    }
    nextState[key] = MERGED_KEYS.includes(key)
      ? { ...state[key], ...value }
      : value;
  }
  return nextState;
}

/** A simulated phone. Its state outlives the app processes that run on it. */
export function createFakePhone(initialState = {}) {
  const store = createStore(() => mergeState(INITIAL_STATE, initialState));
  const { getState } = store;
  const timers = new Set();
  let appProcess = null;

  const phone = {
    store,
    getState,
    setState: (changes) => store.setState(mergeState(getState(), changes)),
    addRecord: (key, record) =>
      store.setState({ [key]: [...getState()[key], record] }),
    isAndroid: () => getState().platform === "android",

    api: createFakeApi({ isOnline: () => getState().isOnline }),
    photos: createFakePhotos(),

    /** Called when a command arrives while no process runs. It must set a command handler. */
    launchApp: null,

    isProcessRunning: () => appProcess !== null,

    startProcess() {
      if (appProcess) phone.killProcess();
      appProcess = createProcess(store);
      return appProcess;
    },

    killProcess() {
      appProcess?.kill();
      appProcess = null;
      phone.setState(PROCESS_STATE);
    },

    /** Android starts the app in the background after a reboot; iOS does not. */
    async reboot() {
      phone.killProcess();
      phone.setState({ ...BOOT_STATE, isForeground: false });
      if (phone.isAndroid()) await phone.sendCommand({ type: "wake" });
    },

    async sendCommand(command) {
      phone.addRecord("commands", command);
      if (!appProcess) phone.launchApp?.();
      await appProcess?.commandHandler?.(command);
    },

    setTimer(callback, delayMs) {
      const timer = setTimeout(
        () => {
          timers.delete(timer);
          callback();
        },
        Math.max(delayMs, 0),
      );
      timers.add(timer);
      return timer;
    },

    clearTimer(timer) {
      clearTimeout(timer);
      timers.delete(timer);
    },

    /** Resolves when `predicate(state)` is true. */
    waitForState: (predicate) =>
      new Promise((resolve) => {
        function checkState() {
          if (!predicate(getState())) return;
          unsubscribe();
          resolve();
        }
        const unsubscribe = store.subscribe(checkState);
        checkState();
      }),

    dispose() {
      phone.launchApp = null;
      phone.killProcess();
      timers.forEach(phone.clearTimer);
    },
  };

  startAlarms(phone);
  return Object.assign(phone, createUserActions(phone));
}
