import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";

// Must run while the bundle loads, before the first render hides the splash screen.
SplashScreen.preventAutoHideAsync();

export const screen = {
  async setKeepAwake(isEnabled) {
    // On Android, expo-keep-awake stays active after its activity is destroyed, and then ignores
    // an activation in the next one. Native calls run in order, so this resets it first.
    await Promise.all([
      deactivateKeepAwake(),
      isEnabled && activateKeepAwakeAsync(),
    ]);
  },

  hideSplash: () => SplashScreen.hideAsync(),
};
