import { useTranslation } from "react-i18next";

import { Screen } from "~/components";

import { OutboxButton } from "./OutboxButton";
import { UnsentBanner } from "./UnsentBanner";

/** The frame of every step before a photo exists. */
export function CaptureScreen({ children, ...props }) {
  const { t } = useTranslation("photoMail");
  return (
    <Screen title={t("title")} actions={<OutboxButton />} {...props}>
      <UnsentBanner />
      {children}
    </Screen>
  );
}
