import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { OpenSans_800ExtraBold } from "@expo-google-fonts/open-sans/800ExtraBold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

const FONT_ASSETS = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
  OpenSans_800ExtraBold,
  MaterialDesignIcons,
};

/** Returns true, and hides the splash screen, once the stores and fonts have loaded. */
export function useIsAppLoaded(runtime) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  // After a font error the system font is used, so the SOS button still appears.
  const isLoaded = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.ready.finally(() => setAreStoresLoaded(true));
  }, [runtime]);

  useEffect(() => {
    if (isLoaded) runtime.services.screen.hideSplash();
  }, [isLoaded, runtime]);

  return isLoaded;
}
