import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "~/components";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

export function StepHeader({ steps }) {
  const { t } = useTranslation("onboarding");
  const { colors } = useAppTheme();
  const { stepIndex, stepCount } = steps;
  const isFirstStep = stepIndex === 0;
  return (
    <View style={styles.header}>
      {!isFirstStep && (
        <IconButton
          icon="arrow-left"
          label={t("common:back")}
          onPress={steps.openPreviousStep}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t("progress", { number: stepIndex + 1, total: stepCount })}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index <= stepIndex ? colors.primary : colors.cardOutline,
              },
            ]}
          />
        ))}
      </View>
      <Button
        variant="text"
        size="compact"
        label={t("common:skip")}
        onPress={() =>
          isFirstStep ? steps.finishOnboarding() : steps.openNextStep()
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.sm,
  },
  progress: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
