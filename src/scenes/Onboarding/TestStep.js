import {
  TestAlertFooter,
  TestAlertForm,
  useTestAlertForm,
} from "~/containers/TestAlertForm";

import { StepScreen } from "./StepScreen";

export function TestStep({ steps }) {
  const form = useTestAlertForm({ onStarted: steps.finishOnboarding });
  return (
    <StepScreen steps={steps} footer={<TestAlertFooter form={form} />}>
      <TestAlertForm form={form} />
    </StepScreen>
  );
}
