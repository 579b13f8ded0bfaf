import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen, Text } from "~/components";
import { spacing } from "~/theme";

import { StepHeader } from "./StepHeader";

/** The frame of a step. `steps` is the result of `useStepNavigation`. */
export function StepScreen({ steps, illustration, footer, children }) {
  const { t } = useTranslation("onboarding", { keyPrefix: steps.stepName });
  return (
    <Screen
      testID={`onboarding-${steps.stepName}`}
      header={<StepHeader steps={steps} />}
      footer={footer}
    >
      {illustration}
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {t("title")}
        </Text>
        <Text tone="muted">{t("message")}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
});
