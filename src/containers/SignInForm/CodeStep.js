import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { codeFormSchema, parseSignInCode } from "~/account/signInSchemas";
import {
  Button,
  Card,
  FormTextField,
  IconButton,
  ListRow,
  useSnackbar,
} from "~/components";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing, typography } from "~/theme";

import { ResendButton } from "./ResendButton";
import { StepLayout } from "./StepLayout";
import { useSignInStep } from "./useSignInStep";

export function CodeStep({
  email,
  codeSentAtMs,
  onRequestCode,
  onChangeEmail,
  onSignedIn,
}) {
  const { t } = useTranslation("account");
  const { account } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const { form, isSubmitting, rootErrorKey, showError, submitForm } =
    useSignInStep({
      schema: codeFormSchema,
      defaultValues: { code: "" },
      async sendRequest({ code }) {
        await account.signIn({ email, code });
        onSignedIn?.();
      },
    });

  function changeCode(text) {
    form.setValue("code", text);
    form.clearErrors();
    if (parseSignInCode(text)) submitForm();
  }

  async function resendCode() {
    try {
      await onRequestCode(email);
      form.reset();
      showSnackbar({ message: t("codeStep.resent") });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <StepLayout
      rootErrorKey={rootErrorKey}
      submitButton={
        <Button
          label={t("common:signIn")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <ListRow
          icon="email-fast-outline"
          title={t("codeStep.title")}
          subtitle={email}
          style={styles.emailRow}
          trailing={
            <IconButton
              icon="pencil-outline"
              tone="primary"
              label={t("codeStep.changeEmail")}
              onPress={onChangeEmail}
            />
          }
        />
      </Card>
      <FormTextField
        control={form.control}
        name="code"
        label={t("codeStep.label")}
        helper={t("codeStep.helper")}
        formatError={t}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
      />
      <ResendButton codeSentAtMs={codeSentAtMs} onResend={resendCode} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  emailRow: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
});
