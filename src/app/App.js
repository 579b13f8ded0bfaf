import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { SnackbarProvider } from "~/components";
import { RuntimeContext } from "~/hooks/useRuntime";
import { RootNavigator } from "~/navigation/RootNavigator";

import { ErrorFallback } from "./ErrorFallback";
import { ThemeProvider } from "./ThemeProvider";
import { useIsAppLoaded } from "./useIsAppLoaded";

export function App({ runtime }) {
  if (!useIsAppLoaded(runtime)) return null;

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <SnackbarProvider>
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <RootNavigator />
                </ErrorBoundary>
              </SnackbarProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
