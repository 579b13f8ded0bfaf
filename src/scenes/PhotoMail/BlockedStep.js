import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "~/components";

import { CaptureScreen } from "./CaptureScreen";

/** Says why the camera is not open. `reason` is a key under `blocked`. */
export function BlockedStep({ reason, icon, onResolve }) {
  const { t } = useTranslation("photoMail");
  const footer = onResolve && (
    <Button label={t(`blocked.${reason}.action`)} onPress={onResolve} />
  );
  return (
    <CaptureScreen footer={footer}>
      <EmptyState
        icon={icon}
        title={t(`blocked.${reason}.title`)}
        message={t(`blocked.${reason}.message`)}
      />
    </CaptureScreen>
  );
}
