import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

/**
 * Each step is its own Onboarding route, so the system's Back works. The route without
 * params, which opens at launch, shows the stored step.
 */
export function useStepNavigation(stepNames) {
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const { params } = useRoute();
  const [stepIndex] = useState(() => {
    const step = params?.step ?? stores.settings.getState().onboardingStep;
    return Math.max(0, stepNames.indexOf(step));
  });
  const stepName = stepNames[stepIndex];

  useFocusEffect(
    useCallback(() => {
      stores.settings.setState({ onboardingStep: stepName });
    }, [stores, stepName]),
  );

  /** Replaces the steps with Home. A countdown that is already open stays on top. */
  function finishOnboarding(addedRoutes = []) {
    stores.settings.setState({ onboardingStep: null });
    navigation.dispatch((state) => {
      const routes = [
        { name: "Home" },
        ...addedRoutes,
        ...state.routes.filter(({ name }) => name !== "Onboarding"),
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  }

  function openNextStep() {
    // A second tap, or a late permission result, must not add another route.
    if (!navigation.isFocused()) return;
    const step = stepNames[stepIndex + 1];
    if (step) navigation.push("Onboarding", { step });
    else finishOnboarding();
  }

  function openPreviousStep() {
    // After a restart, the earlier steps are not in the stack.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Onboarding", { step: stepNames[stepIndex - 1] });
  }

  return {
    stepName,
    stepIndex,
    stepCount: stepNames.length,
    openNextStep,
    openPreviousStep,
    finishOnboarding,
  };
}
