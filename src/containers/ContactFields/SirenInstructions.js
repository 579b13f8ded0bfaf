import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { createSirenInstructions } from "~/remoteSiren/createSirenInstructions";
import { spacing } from "~/theme";

export function SirenInstructions() {
  const { t } = useTranslation("contacts");
  const { services } = useRuntime();
  const reportError = useErrorSnackbar(t("common:shareFailed"));
  const keyword = useAppStore("settings", (state) => state.sirenKeyword);

  const shareInstructions = () =>
    services.sharing
      .shareText(createSirenInstructions({ keyword, t }))
      .catch(reportError);

  return (
    <View style={styles.container}>
      <Text variant="caption" tone="muted">
        {t("form.sirenExplanation", { keyword })}
      </Text>
      {!services.sms.canSendDirectly && (
        <Text variant="caption" tone="muted">
          {t("form.sirenComposerNote")}
        </Text>
      )}
      <Button
        variant="tonal"
        size="compact"
        icon="share-variant"
        label={t("form.shareInstructions")}
        onPress={shareInstructions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
