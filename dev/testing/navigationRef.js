import {
  createNavigationContainerRef,
  NavigationContainerRefContext,
} from "@react-navigation/native";
import { createElement, useContext, useEffect } from "react";

import { ROUTES } from "~/navigation/routes";

/** The app's navigator, so that a test can open a screen without passing through others. */
export const navigationRef = createNavigationContainerRef();

// One of these two scenes is always at the bottom of the stack.
for (const name of ["Home", "Onboarding"]) {
  const getScene = ROUTES[name];
  function RootScene(props) {
    const navigation = useContext(NavigationContainerRefContext);
    useEffect(() => {
      navigationRef.current = navigation;
    }, [navigation]);
    return createElement(getScene(), props);
  }
  ROUTES[name] = () => RootScene;
}
