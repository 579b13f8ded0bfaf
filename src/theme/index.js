export { useTheme as useAppTheme } from "react-native-paper";

export { breakpoints, radii, sizes, spacing } from "./metrics";
export { darkTheme, lightTheme } from "./themes";
export { fontFamilies, maxFontScales, typography } from "./typography";
