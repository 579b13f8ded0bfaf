import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog } from "~/components";

/** Opens the practice screen, after a confirmation unless `isSystemCallDisabled`. */
export function PracticeButton({ isSystemCallDisabled }) {
  const { t } = useTranslation("triggers");
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openPractice() {
    setIsConfirming(false);
    navigation.navigate("PowerPractice");
  }

  return (
    <>
      <Button
        label={t("power.practise")}
        onPress={
          isSystemCallDisabled ? openPractice : () => setIsConfirming(true)
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="phone-alert"
        title={t("power.systemCall.question")}
        message={t("power.practiceWarning")}
        confirmLabel={t("power.systemCall.disabled")}
        onConfirm={openPractice}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
