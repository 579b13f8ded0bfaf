import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Card, ListRow } from "~/components";
import { RestrictedSettingsHint } from "~/containers/RestrictedSettingsHint";
import { useProblemFix } from "~/hooks/useProblemFix";
import { describeProblem } from "~/readiness/describeProblem";
import { spacing } from "~/theme";

const ICONS = {
  critical: "alert-circle",
  warning: "alert",
  advice: "lightbulb-on-outline",
};

/** A readiness problem, its consequence and the button that fixes it. */
export function ProblemCard({ problem }) {
  const { i18n } = useTranslation();
  const { tone, title, message } = describeProblem(problem, i18n);
  const fix = useProblemFix(problem);
  return (
    <Card testID={`problem-${problem.name}`}>
      <ListRow
        icon={ICONS[problem.severity]}
        iconTone={tone}
        title={title}
        subtitle={message}
        style={styles.row}
      />
      <View style={styles.actions}>
        <Button
          variant={problem.severity === "critical" ? "primary" : "tonal"}
          size="compact"
          label={fix.label}
          hint={title}
          onPress={fix.onPress}
        />
        <RestrictedSettingsHint permissionName={problem.fix.target} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingTop: spacing.lg },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
