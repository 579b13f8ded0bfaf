import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { isRunning, selectBlockingCheckIn } from "~/checkIn/selectors";
import { Banner, Button, Screen } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { FeatureList } from "./FeatureList";
import { SessionCard } from "./SessionCard";
import { SignOutDialog } from "./SignOutDialog";

export function Account() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { account } = useRuntime();
  const reportError = useErrorSnackbar(t("signOut.error"));
  const accountState = useAppStore("account");
  // Without the session, the app could not cancel the timer's scheduled email.
  const blockingCheckIn = useAppStore("outbox", selectBlockingCheckIn);
  const isBlocked = blockingCheckIn !== null;
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const hasSession = isSignedIn(accountState);

  function signOut() {
    closeDialog();
    account.signOut().catch(reportError);
  }

  const footer = (
    <>
      {!hasSession && (
        <Button
          label={t("common:signIn")}
          icon="login"
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
      {accountState.isRevoked && (
        <Button
          variant="text"
          size="compact"
          label={t("revoked.dismiss")}
          isDisabled={isBlocked}
          onPress={signOut}
        />
      )}
      {hasSession && (
        <Button
          variant="outlined"
          icon="logout"
          label={t("signOut.action")}
          isDisabled={isBlocked}
          onPress={() => setDialogName("signOut")}
        />
      )}
      {hasSession && (
        <Button
          variant="dangerText"
          size="compact"
          label={t("deleteAccount.action")}
          isDisabled={isBlocked}
          onPress={() => setDialogName("deleteAccount")}
        />
      )}
    </>
  );

  return (
    <Screen title={t("title")} footer={footer}>
      <SessionCard {...accountState} />
      {isBlocked && (
        <Banner
          icon="timer-outline"
          title={t(
            isRunning(blockingCheckIn)
              ? "checkInBlock.running"
              : "checkInBlock.cancelling",
          )}
          message={t("checkInBlock.message")}
          onPress={() => navigation.navigate("CheckIn")}
        />
      )}
      <FeatureList />
      {dialogName === "signOut" && (
        <SignOutDialog onConfirm={signOut} onDismiss={closeDialog} />
      )}
      {dialogName === "deleteAccount" && (
        <DeleteAccountDialog onDismiss={closeDialog} />
      )}
    </Screen>
  );
}
