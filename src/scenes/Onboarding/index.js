import { ContactStep } from "./ContactStep";
import { PermissionsStep } from "./PermissionsStep";
import { SignInStep } from "./SignInStep";
import { TestStep } from "./TestStep";
import { useStepNavigation } from "./useStepNavigation";
import { WelcomeStep } from "./WelcomeStep";

// In order. The keys are the values of `settings.onboardingStep`.
const STEP_COMPONENTS = {
  welcome: WelcomeStep,
  permissions: PermissionsStep,
  contact: ContactStep,
  signIn: SignInStep,
  test: TestStep,
};

export function Onboarding() {
  const steps = useStepNavigation(Object.keys(STEP_COMPONENTS));
  const Step = STEP_COMPONENTS[steps.stepName];
  return <Step steps={steps} />;
}
