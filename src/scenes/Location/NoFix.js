import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useLocationAccessProblem } from "~/hooks/useLocationAccessProblem";
import { useRuntime } from "~/hooks/useRuntime";

export function NoFix() {
  const { t } = useTranslation("location");
  const { locator } = useRuntime();
  const isLocating = useAppStore("device", (state) => state.isLocating);
  const accessProblem = useLocationAccessProblem();

  const searchingState = {
    isLoading: true,
    title: t("searching.title"),
    message: t("searching.message"),
  };
  const notFoundState = {
    icon: "map-marker-question-outline",
    title: t("notFound.title"),
    message: t("notFound.message"),
    action: {
      label: t("notFound.action"),
      onPress: () => locator.refreshLocation(),
    },
  };
  const { action, ...emptyState } =
    accessProblem ?? (isLocating ? searchingState : notFoundState);

  return (
    <Screen title={t("title")} footer={action && <Button {...action} />}>
      <EmptyState {...emptyState} />
    </Screen>
  );
}
