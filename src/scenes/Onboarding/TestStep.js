import { TestAlertForm } from "~/containers/TestAlertForm";

import { StepScreen } from "./StepScreen";

export function TestStep({ steps }) {
  return (
    <StepScreen steps={steps}>
      <TestAlertForm onStarted={() => steps.finishOnboarding()} />
    </StepScreen>
  );
}
