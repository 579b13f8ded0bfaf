import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text, useSnackbar } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { createSirenInstructions } from "~/remoteSiren/createSirenInstructions";
import { spacing } from "~/theme";

export function SirenInstructions() {
  const { t } = useTranslation("contacts");
  const { services } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const keyword = useAppStore("settings", (state) => state.sirenKeyword);

  async function shareInstructions() {
    try {
      await services.sharing.shareText(createSirenInstructions({ keyword, t }));
    } catch {
      showSnackbar({ message: t("form.shareFailed") });
    }
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" tone="muted">
        {t("form.sirenExplanation", { keyword })}
      </Text>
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
