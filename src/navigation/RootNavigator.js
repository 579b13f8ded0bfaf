import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useReduceMotion } from "~/hooks/useReduceMotion";
import { useRuntime } from "~/hooks/useRuntime";
import { useAppTheme } from "~/theme";

import { navigationRef } from "./navigationRef";
import { ROUTES } from "./routes";
import { useAlertNavigation } from "./useAlertNavigation";
import { useIncomingAlertNavigation } from "./useIncomingAlertNavigation";

const Stack = createStackNavigator();

// Cancel must be usable at once, and a stray swipe must not hide it.
const ROUTE_OPTIONS = {
  Countdown: { animation: "none", gestureEnabled: false },
  AlertStatus: { animation: "none" },
};

export function RootNavigator() {
  const { stores } = useRuntime();
  const { colors, dark } = useAppTheme();
  const isMotionReduced = useReduceMotion();
  const [isReady, setIsReady] = useState(false);
  const [initialRouteName] = useState(() =>
    stores.settings.getState().onboardingStep === null ? "Home" : "Onboarding",
  );

  useAlertNavigation(isReady);
  useIncomingAlertNavigation();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: "none" }),
        }}
      >
        {Object.entries(ROUTES).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={ROUTE_OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
