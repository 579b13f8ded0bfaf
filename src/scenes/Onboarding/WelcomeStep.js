import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Card, FlareMark, ListRow, Text } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";
import { sizes, spacing } from "~/theme";

import { StepScreen } from "./StepScreen";

const FACT_ICONS = {
  credit: "message-text-outline",
  calls: "phone-outline",
  testing: "check-decagram-outline",
  noSiren: "alarm-light-off-outline",
};

export function WelcomeStep({ steps }) {
  const { t } = useTranslation("onboarding");
  const { services } = useRuntime();
  const factNames = Object.keys(FACT_ICONS).filter(
    (name) => name !== "noSiren" || !services.background.isAvailable,
  );

  return (
    <StepScreen
      steps={steps}
      illustration={
        <View style={styles.brand}>
          <FlareMark size={sizes.touchTarget} />
          <Text variant="headline" weight="extraBold">
            {t("common:appName")}
          </Text>
        </View>
      }
      footer={
        <View style={styles.actions}>
          <Button label={t("welcome.start")} onPress={steps.openNextStep} />
          <Button
            variant="text"
            size="compact"
            label={t("welcome.contactRole")}
            onPress={() => steps.finishOnboarding([{ name: "RemoteSiren" }])}
          />
        </View>
      }
    >
      <Card>
        {factNames.map((name) => (
          <ListRow
            key={name}
            icon={FACT_ICONS[name]}
            title={t(`welcome.${name}.title`)}
            subtitle={t(`welcome.${name}.subtitle`)}
          />
        ))}
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  actions: { gap: spacing.xs },
});
