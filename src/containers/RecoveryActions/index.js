import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isSignedIn } from "~/account/isSignedIn";
import { canRetryDelivery } from "~/alert/selectors";
import { Button } from "~/components";
import { isDirectSms } from "~/delivery/delivery";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

const canUseComposer = (delivery) =>
  isDirectSms(delivery) && delivery.kind !== "fullText";

/** The next steps for those of `deliveries` that failed. */
export function RecoveryActions({ alert, deliveries, style }) {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const navigation = useNavigation();
  const outboxState = useAppStore("outbox");
  const hasSession = useAppStore("account", isSignedIn);
  const hasSmsPermission = useAppStore(
    "device",
    (state) => state.permissions.sendSms === "granted",
  );

  const needsSignIn = ({ error }) => error === "signedOut" && !hasSession;
  const needsPermission = ({ error }) =>
    error === "noPermission" && !hasSmsPermission;
  const failures = deliveries.filter((delivery) =>
    canRetryDelivery(outboxState, alert, delivery),
  );
  const retryableFailures = failures.filter(
    (delivery) => !needsSignIn(delivery) && !needsPermission(delivery),
  );
  if (failures.length === 0) return null;

  return (
    <View style={[styles.actions, style]}>
      {retryableFailures.length > 0 && (
        <RecoveryButton
          icon="refresh"
          label={t("common:retry")}
          onPress={() =>
            retryableFailures.forEach(({ id }) =>
              engine.retryDelivery(alert.id, id),
            )
          }
        />
      )}
      {failures.some(canUseComposer) && (
        <RecoveryButton
          icon="message-text-outline"
          label={t("status.openInMessages")}
          onPress={() => engine.openComposer(alert.id)}
        />
      )}
      {failures.some(needsSignIn) && (
        <RecoveryButton
          icon="login"
          label={t("common:signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
    </View>
  );
}

function RecoveryButton(props) {
  return (
    <Button variant="tonal" size="compact" style={styles.button} {...props} />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
