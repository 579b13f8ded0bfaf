import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRuntime } from "./useRuntime";

const selectWholeState = (state) => state;

/** Subscribes to `runtime.stores[storeName]`. The selected value is compared shallowly. */
export function useAppStore(storeName, selector = selectWholeState) {
  return useStore(useRuntime().stores[storeName], useShallow(selector));
}
