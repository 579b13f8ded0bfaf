import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow, Section } from "~/components";
import { CountryPicker } from "~/containers/CountryPicker";
import { getCountryName } from "~/countries/countries";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { ChoiceRow } from "./ChoiceRow";

export function AppSection() {
  const { t, i18n } = useTranslation("settings");
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const homeRegion = useAppStore("settings", (state) => state.homeRegion);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const country = getCountryName(homeRegion, i18n.language);

  function selectHomeRegion(code) {
    stores.settings.setState({ homeRegion: code });
    setIsPickerVisible(false);
  }

  return (
    <Section title={t("sections.app")}>
      <Card>
        <ListRow
          icon="home-outline"
          title={t("homeRegion.title")}
          subtitle={t("homeRegion.description", {
            country: country ?? t("homeRegion.none"),
          })}
          onPress={() => setIsPickerVisible(true)}
        />
        <ChoiceRow
          icon="translate"
          name="language"
          values={["system", "en", "fr"]}
          footnote={t("language.footnote")}
        />
        <ChoiceRow
          icon="theme-light-dark"
          name="theme"
          values={["system", "light", "dark"]}
        />
        <ListRow
          icon="information-outline"
          title={t("about.title")}
          subtitle={t("about.version", { version: services.device.appVersion })}
          onPress={() => navigation.navigate("About")}
        />
      </Card>
      <CountryPicker
        isVisible={isPickerVisible}
        selectedCode={homeRegion}
        showsCallingCode
        onSelect={selectHomeRegion}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}
