import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, Text, useSnackbar } from "~/components";
import { SignInForm } from "~/containers/SignInForm";
import { useAppStore } from "~/hooks/useAppStore";

export function SignIn() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const isRevoked = useAppStore("account", (state) => state.isRevoked);
  const isFocused = useIsFocused();
  const [isFinished, setIsFinished] = useState(false);

  function finishSignIn() {
    showSnackbar({ message: t("signIn.success") });
    setIsFinished(true);
  }

  // A countdown may have opened during the request. This screen then closes after it.
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  return (
    <Screen title={t("common:signIn")}>
      <Text tone="muted">
        {t(isRevoked ? "revoked.message" : "signIn.intro")}
      </Text>
      <SignInForm onSignedIn={finishSignIn} />
    </Screen>
  );
}
