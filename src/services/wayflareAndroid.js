import { requireNativeModule } from "expo";
import { Platform } from "react-native";

/** The Kotlin module in modules/wayflare-android, or null on iOS. */
export const wayflareAndroid =
  Platform.OS === "android" ? requireNativeModule("WayflareAndroid") : null;

export const isAndroid = wayflareAndroid !== null;

/** Subscribes to an event of the Kotlin module, and returns the unsubscribe function. */
export function subscribeToAndroidEvent(eventName, listener) {
  const subscription = wayflareAndroid?.addListener(eventName, listener);
  return () => subscription?.remove();
}
