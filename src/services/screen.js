import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";

// Must run while the bundle loads, before the first render hides the splash screen.
SplashScreen.preventAutoHideAsync();

export const screen = {
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake(),
  hideSplash: () => SplashScreen.hideAsync(),
};
