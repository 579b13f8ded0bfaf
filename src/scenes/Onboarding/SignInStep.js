import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { Button, EmptyState } from "~/components";
import { SignInForm } from "~/containers/SignInForm";
import { useAppStore } from "~/hooks/useAppStore";

import { StepScreen } from "./StepScreen";

export function SignInStep({ steps }) {
  const { t } = useTranslation("onboarding");
  const account = useAppStore("account");
  if (!isSignedIn(account)) {
    return (
      <StepScreen steps={steps}>
        <SignInForm />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      steps={steps}
      footer={
        <Button label={t("common:continue")} onPress={steps.openNextStep} />
      }
    >
      <EmptyState
        icon="email-check-outline"
        tone="success"
        title={t("signIn.done")}
        message={account.email}
      />
    </StepScreen>
  );
}
