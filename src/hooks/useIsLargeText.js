import { useWindowDimensions } from "react-native";

import { breakpoints } from "~/theme";

/** Returns true when the system's text size needs a stacked layout. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > breakpoints.largeFontScale;
}
