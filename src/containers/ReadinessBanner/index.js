import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useProblemFix } from "~/hooks/useProblemFix";
import { useReadiness } from "~/hooks/useReadiness";
import { describeProblem } from "~/readiness/describeProblem";

import { useSettledProblems } from "./useSettledProblems";

function ProblemBanner({ problem, onPress }) {
  const { i18n } = useTranslation();
  const { tone, title } = describeProblem(problem, i18n);
  const fix = useProblemFix(problem);
  return (
    <Banner
      testID="readiness-banner"
      tone={tone}
      title={title}
      action={
        fix.shortLabel ? { label: fix.shortLabel, onPress: fix.onPress } : null
      }
      onPress={onPress}
    />
  );
}

/** Names the most serious problem, or says that the phone is ready. It opens the checklist. */
export function ReadinessBanner() {
  const { t } = useTranslation("readiness");
  const navigation = useNavigation();
  const contactCount = useAppStore(
    "contacts",
    (state) => state.contacts.length,
  );
  const readiness = useReadiness();
  const problems = useSettledProblems(readiness?.problems ?? []);
  if (!readiness) return null;

  const { advice } = readiness;
  const openChecklist = () => navigation.navigate("Readiness");
  if (problems.length > 0)
    return <ProblemBanner problem={problems[0]} onPress={openChecklist} />;
  return (
    <Banner
      testID="readiness-banner"
      tone="success"
      title={t("ready", { count: contactCount })}
      action={
        advice.length > 0 && {
          label: t("adviceCount", { count: advice.length }),
          onPress: openChecklist,
        }
      }
      onPress={openChecklist}
    />
  );
}
