import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";

/**
 * Asks before an edited form is removed from the stack. The countdown is pushed above the form
 * and removes nothing, so it is never blocked.
 *
 * @returns {{ discardDialog: import("react").ReactNode, allowLeaving: () => void }}
 * Render `discardDialog`. Call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t("discardChanges.title")}
      message={t("discardChanges.message")}
      confirmLabel={t("discardChanges.confirm")}
      cancelLabel={t("discardChanges.cancel")}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, allowLeaving };
}
