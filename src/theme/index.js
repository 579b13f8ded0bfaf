// Paper's Babel plugin rewrites only imports; a re-export would load a second theme context.
import { useTheme } from "react-native-paper";

export const useAppTheme = useTheme;

export { breakpoints, radii, sizes, spacing } from "./metrics";
export { darkTheme, lightTheme } from "./themes";
export { fontFamilies, maxFontScales, typography } from "./typography";
