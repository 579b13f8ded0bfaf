import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Holds the state of `<TestAlertForm form={form} />` and `<TestAlertFooter form={form} />`.
 *
 * @param {object} [options]
 * @param {() => void} [options.onStarted] Called once the alert has started. The
 *   navigator opens the countdown by itself.
 */
export function useTestAlertForm({ onStarted } = {}) {
  const { t } = useTranslation("editor");
  const { engine } = useRuntime();
  const { contacts } = useAppStore("contacts");
  const [excludedIds, setExcludedIds] = useState([]);
  const [error, setError] = useState(null);
  const contactIds = contacts
    .map(({ id }) => id)
    .filter((id) => !excludedIds.includes(id));

  function setIncluded(contactId, isIncluded) {
    setError(null);
    setExcludedIds(
      isIncluded
        ? excludedIds.filter((id) => id !== contactId)
        : [...excludedIds, contactId],
    );
  }

  function startTestAlert() {
    if (contactIds.length === 0) {
      setError(t("test.noRecipients"));
      return;
    }
    if (engine.startAlert({ trigger: "test", contactIds }) !== "started") {
      setError(t("test.alertActive"));
      return;
    }
    setError(null);
    onStarted?.();
  }

  return { contacts, contactIds, error, setIncluded, startTestAlert };
}
