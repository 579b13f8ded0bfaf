import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "~/components";

/** Opens when the screen is about to be removed, unless `isSaving`: the save is reading the file. */
export function DiscardPhotoDialog({ isSaving, onDiscard }) {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  function discardPhoto() {
    setBlockedAction(null);
    onDiscard();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("keepPhoto")}
      onConfirm={discardPhoto}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
