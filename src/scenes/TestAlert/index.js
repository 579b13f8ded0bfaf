import { useTranslation } from "react-i18next";

import { Screen } from "~/components";
import {
  TestAlertFooter,
  TestAlertForm,
  useTestAlertForm,
} from "~/containers/TestAlertForm";

export function TestAlert() {
  const { t } = useTranslation("editor");
  const form = useTestAlertForm();
  return (
    <Screen
      testID="test-alert-screen"
      title={t("test.title")}
      footer={<TestAlertFooter form={form} />}
    >
      <TestAlertForm form={form} />
    </Screen>
  );
}
