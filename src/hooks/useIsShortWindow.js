import { useWindowDimensions } from "react-native";

import { breakpoints } from "~/theme";

/** Returns true when the window's height needs a compact layout. */
export function useIsShortWindow() {
  return useWindowDimensions().height < breakpoints.shortWindowHeight;
}
