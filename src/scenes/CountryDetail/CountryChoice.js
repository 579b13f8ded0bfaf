import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, useSnackbar } from "~/components";
import { CountryPicker } from "~/containers/CountryPicker";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";

/** The button that makes the country `code` the current one, or replaces it. */
export function CountryChoice({ code }) {
  const { t } = useTranslation("countries");
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const { currentCountry, chooseCountry } = useCurrentCountry();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectCountry(selectedCode) {
    chooseCountry(selectedCode);
    setIsPickerVisible(false);
    navigation.setParams({ code: selectedCode });
    showSnackbar({ message: t("detail.chosenMessage") });
  }

  function restoreDetection() {
    chooseCountry(null);
    showSnackbar({ message: t("detail.automaticMessage") });
  }

  if (currentCountry?.code !== code) {
    return (
      <Button
        icon="pin"
        label={t("detail.useCountry")}
        onPress={() => selectCountry(code)}
      />
    );
  }
  if (currentCountry.source === "chosen") {
    return (
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={t("detail.useAutomatic")}
        onPress={restoreDetection}
      />
    );
  }
  return (
    <>
      <Button
        variant={currentCountry.isGuess ? "primary" : "outlined"}
        icon="earth"
        label={t("detail.changeCountry")}
        onPress={() => setIsPickerVisible(true)}
      />
      <CountryPicker
        isVisible={isPickerVisible}
        selectedCode={code}
        onSelect={selectCountry}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
