import { createNavigationContainerRef } from "@react-navigation/native";

/** The root navigator, for code that navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef();
