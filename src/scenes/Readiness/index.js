import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, EmptyState, ListRow, Screen, Section } from "~/components";
import { ProblemCard } from "~/containers/ProblemCard";
import { useReadiness } from "~/hooks/useReadiness";
import { describePassedCheck } from "~/readiness/describeProblem";
import { sizes, spacing } from "~/theme";

import { ReadinessSummary } from "./ReadinessSummary";

const renderProblem = (problem) => (
  <ProblemCard key={problem.name} problem={problem} />
);

function Checklist({ problems, advice, passedChecks }) {
  const { t, i18n } = useTranslation("readiness");
  return (
    <>
      <ReadinessSummary problems={problems} />
      {problems.map(renderProblem)}
      {advice.length > 0 && (
        <Section title={t("sections.advice")}>
          {advice.map(renderProblem)}
        </Section>
      )}
      {passedChecks.length > 0 && (
        <Section title={t("sections.passed")}>
          <Card style={styles.passedCard}>
            {passedChecks.map((check) => (
              <ListRow
                key={check.name}
                icon="check-circle"
                iconTone="success"
                title={describePassedCheck(check, i18n)}
                style={styles.passedRow}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function Readiness() {
  const { t } = useTranslation("readiness");
  const readiness = useReadiness();
  return (
    <Screen testID="readiness-screen" title={t("title")}>
      {readiness ? (
        <Checklist {...readiness} />
      ) : (
        <EmptyState isLoading title={t("loading")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  passedCard: { paddingVertical: spacing.sm },
  passedRow: { minHeight: sizes.avatar, paddingVertical: spacing.sm },
});
