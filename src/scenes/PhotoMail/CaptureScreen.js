import { useTranslation } from "react-i18next";

import { Screen } from "~/components";

import { OutboxButton } from "./OutboxButton";
import { UnsentBanner } from "./UnsentBanner";

/** The layout of the steps that precede a capture. */
export function CaptureScreen({ children, ...props }) {
  const { t } = useTranslation("photoMail");
  return (
    <Screen title={t("title")} actions={<OutboxButton />} {...props}>
      <UnsentBanner />
      {children}
    </Screen>
  );
}
