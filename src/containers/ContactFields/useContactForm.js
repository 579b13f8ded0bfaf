import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { saveContact } from "~/contacts/contactList";
import {
  createContactSchema,
  createFormValues,
} from "~/contacts/contactSchema";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Holds the state of `<ContactFields form={form} />`.
 *
 * @param {object} options
 * @param {string} [options.contactId] The contact to edit; omit it to add one.
 * @param {{ name: string, phone: string, email: string }} [options.draft]
 *   Values from `usePhoneBookImport`. Each new object fills the fields again.
 * @param {(contact: object) => void} options.onSaved
 * @returns {{ form: object, isDirty: boolean, submitForm: () => Promise<void> }}
 *   `submitForm` shows the errors, or stores the contact and calls `onSaved`.
 */
export function useContactForm({ contactId, draft, onSaved }) {
  const { t } = useTranslation("contacts");
  const runtime = useRuntime();
  const { contacts } = useAppStore("contacts");
  const homeRegion = useAppStore("settings", (state) => state.homeRegion);
  const form = useForm({
    defaultValues: createFormValues(
      contacts.find(({ id }) => id === contactId),
      homeRegion,
    ),
    resolver: standardSchemaResolver(
      createContactSchema({ contacts, contactId, t }),
    ),
  });
  const { setValue, trigger } = form;

  useEffect(() => {
    if (draft) {
      for (const [name, value] of Object.entries(draft)) {
        setValue(name, value, { shouldDirty: true });
      }
      trigger();
    }
  }, [draft, setValue, trigger]);

  return {
    form,
    isDirty: form.formState.isDirty,
    submitForm: form.handleSubmit((fields) =>
      onSaved(saveContact(runtime, fields, contactId)),
    ),
  };
}
