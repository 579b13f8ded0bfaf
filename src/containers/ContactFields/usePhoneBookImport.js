import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import {
  createDraft,
  deduplicateEntry,
  needsChoice,
} from "~/contacts/phoneBookEntry";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { isPermissionMissing } from "~/readiness/permissionStatus";
import { logError } from "~/runtime/logError";

import { PhoneBookChoice } from "./PhoneBookChoice";

/**
 * Copies one person from the phone book.
 *
 * @param {(draft: { name: string, phone: string, email: string }) => void} onDraft
 * @returns {{ openPhoneBook: () => Promise<void>, phoneBookPrompts: import("react").ReactNode }}
 *   Render `phoneBookPrompts` where a permission problem should appear. It also
 *   holds the sheet that chooses among several numbers or addresses.
 */
export function usePhoneBookImport(onDraft) {
  const { t } = useTranslation("contacts");
  const { services, stores } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const [problem, setProblem] = useState(null);
  const [ambiguousEntry, setAmbiguousEntry] = useState(null);

  async function pickEntry() {
    const status = await services.permissions.request("contacts");
    if (isPermissionMissing(status)) {
      setProblem(status === "blocked" ? "blocked" : "denied");
      return;
    }
    const pickedEntry = await services.phoneBook.pickContact();
    if (!pickedEntry) {
      return;
    }
    const entry = deduplicateEntry(
      pickedEntry,
      stores.settings.getState().homeRegion,
    );
    if (needsChoice(entry)) {
      setAmbiguousEntry(entry);
    } else {
      onDraft(createDraft(entry));
    }
  }

  async function openPhoneBook() {
    setProblem(null);
    try {
      await pickEntry();
    } catch (error) {
      logError(error);
      setProblem("failed");
    }
  }

  function openSystemSettings() {
    setProblem(null);
    services.permissions.openSettings().catch(reportError);
  }

  function confirmChoice(choice) {
    setAmbiguousEntry(null);
    onDraft(createDraft(ambiguousEntry, choice));
  }

  const phoneBookPrompts = (
    <>
      {problem && (
        <Banner
          isAnnounced
          tone="warning"
          title={t(`phoneBook.${problem}.title`)}
          message={t(`phoneBook.${problem}.message`)}
          action={
            problem === "blocked"
              ? { label: t("common:openSettings"), onPress: openSystemSettings }
              : {
                  label: t(
                    problem === "denied" ? "common:allow" : "common:retry",
                  ),
                  onPress: openPhoneBook,
                }
          }
        />
      )}
      {ambiguousEntry && (
        <PhoneBookChoice
          entry={ambiguousEntry}
          onConfirm={confirmChoice}
          onDismiss={() => setAmbiguousEntry(null)}
        />
      )}
    </>
  );

  return { openPhoneBook, phoneBookPrompts };
}
