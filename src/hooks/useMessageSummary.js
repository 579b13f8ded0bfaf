import { useTranslation } from "react-i18next";

import { useAppStore } from "./useAppStore";

const SUMMARY_LENGTH = 100;

/** Returns the start of the emergency message, short enough for a row's accessible name. */
export function useMessageSummary() {
  const { t } = useTranslation("message");
  const messageText = useAppStore("settings", (state) => state.messageText);
  const text = messageText.trim() || t("defaultText");
  return [...text.replace(/\s+/g, " ")].slice(0, SUMMARY_LENGTH).join("");
}
