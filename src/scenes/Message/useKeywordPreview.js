import { useTranslation } from "react-i18next";

import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Tells whether the previewed text carries the siren keyword, with a note on who gets it.
 *
 * @returns {{ hasKeyword: boolean, keywordNote?: string }}
 */
export function useKeywordPreview(testMode) {
  const { t } = useTranslation("editor");
  const { services } = useRuntime();
  const { contacts } = useAppStore("contacts");
  const sirenToggles = contacts
    .filter(({ viaSms }) => viaSms)
    .map(({ sirenTrigger }) => sirenTrigger);

  if (testMode || !sirenToggles.includes(true)) return { hasKeyword: false };
  // The composer has one body for every recipient.
  if (!services.sms.canSendDirectly && sirenToggles.includes(false)) {
    return { hasKeyword: false, keywordNote: t("preview.missingKeywordNote") };
  }
  return { hasKeyword: true, keywordNote: t("preview.keywordNote") };
}
