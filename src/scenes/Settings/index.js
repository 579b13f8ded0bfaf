import { useTranslation } from "react-i18next";

import { Screen } from "~/components";
import { TriggerSettings } from "~/containers/TriggerSettings";

import { AccountSection } from "./AccountSection";
import { AlertSection } from "./AlertSection";
import { AppSection } from "./AppSection";
import { EraseDataCard } from "./EraseDataCard";
import { PeopleSection } from "./PeopleSection";

export function Settings() {
  const { t } = useTranslation("settings");
  return (
    <Screen testID="settings-screen" title={t("title")}>
      <TriggerSettings />
      <AlertSection />
      <PeopleSection />
      <AccountSection />
      <AppSection />
      <EraseDataCard />
    </Screen>
  );
}
