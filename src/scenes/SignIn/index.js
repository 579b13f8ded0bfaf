import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Screen, Text, useSnackbar } from "~/components";
import { SignInForm } from "~/containers/SignInForm";
import { useAppStore } from "~/hooks/useAppStore";

export function SignIn() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const isRevoked = useAppStore("account", (state) => state.isRevoked);

  function finishSignIn() {
    showSnackbar({ message: t("signIn.success") });
    // The user may have left, or a countdown may have opened, during the request.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t("common:signIn")}>
      <Text tone="muted">
        {t(isRevoked ? "revoked.message" : "signIn.intro")}
      </Text>
      <SignInForm onSignedIn={finishSignIn} />
    </Screen>
  );
}
