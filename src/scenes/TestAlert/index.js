import { useTranslation } from "react-i18next";

import { Screen } from "~/components";
import { TestAlertForm } from "~/containers/TestAlertForm";

export function TestAlert() {
  const { t } = useTranslation("editor");
  return (
    <Screen testID="test-alert-screen" title={t("test.title")}>
      <TestAlertForm />
    </Screen>
  );
}
