import { useTranslation } from "react-i18next";

import { emailFormSchema } from "~/account/signInSchemas";
import { Button, FormTextField } from "~/components";

import { StepLayout } from "./StepLayout";
import { useSignInStep } from "./useSignInStep";

export function EmailStep({ initialEmail, onRequestCode }) {
  const { t } = useTranslation("account");
  const { form, isSubmitting, rootErrorKey, submitForm } = useSignInStep({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    sendRequest: ({ email }) => onRequestCode(email),
  });

  return (
    <StepLayout
      rootErrorKey={rootErrorKey}
      submitButton={
        <Button
          label={t("emailStep.submit")}
          icon="email-outline"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("emailStep.label")}
        helper={t("emailStep.helper")}
        formatError={t}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </StepLayout>
  );
}
