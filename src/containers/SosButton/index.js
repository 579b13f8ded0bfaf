import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hasRealAlert } from "~/alert/selectors";
import { ConfirmDialog } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { HoldButton } from "./HoldButton";

export function SosButton({ onAddContact }) {
  const { t } = useTranslation("home");
  const { stores } = useRuntime();
  const hasContacts = useAppStore(
    "contacts",
    (state) => state.contacts.length > 0,
  );
  const isEnabled = useAppStore("settings", (state) => state.triggers.button);
  const isTestMode = useAppStore(
    "settings",
    (state) => state.testModeUntilMs !== null,
  );
  // During a real alert the engine ignores test mode.
  const isRealAlertActive = useAppStore("outbox", hasRealAlert);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function enableButton() {
    stores.settings.setState(({ triggers }) => ({
      triggers: { ...triggers, button: true },
    }));
  }

  const obstacle = [
    !isEnabled && {
      name: "buttonOff",
      icon: "gesture-tap-hold",
      resolve: enableButton,
    },
    !hasContacts && {
      name: "noContacts",
      icon: "account-heart-outline",
      resolve: onAddContact,
    },
  ].find(Boolean);
  const enabledMode = isTestMode && !isRealAlertActive ? "test" : "sos";

  return (
    <>
      <HoldButton
        mode={isEnabled ? enabledMode : "off"}
        onBlockedPress={obstacle && (() => setIsDialogVisible(true))}
      />
      {obstacle && (
        <ConfirmDialog
          isVisible={isDialogVisible}
          icon={obstacle.icon}
          title={t(`${obstacle.name}.title`)}
          message={t(`${obstacle.name}.message`)}
          confirmLabel={t(`${obstacle.name}.confirm`)}
          cancelLabel={t("common:notNow")}
          onConfirm={() => {
            setIsDialogVisible(false);
            obstacle.resolve();
          }}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
