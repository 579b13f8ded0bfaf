import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, ListRow } from "~/components";

export function SoundTestRow() {
  const { t } = useTranslation("sound");
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function startTest() {
    setIsConfirming(false);
    navigation.navigate("Sound", { name: "siren" });
  }

  return (
    <>
      <ListRow
        icon="volume-high"
        title={t("remote.test.title")}
        subtitle={t("remote.test.subtitle")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="volume-high"
        title={t("remote.test.confirmTitle")}
        message={t("remote.test.confirmMessage")}
        confirmLabel={t("siren.start")}
        onConfirm={startTest}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
