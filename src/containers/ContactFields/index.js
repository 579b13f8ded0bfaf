import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "~/components";
import { spacing } from "~/theme";

import { ChannelFields } from "./ChannelFields";
import { PhoneField } from "./PhoneField";

export { PhoneBookButton } from "./PhoneBookButton";
export { useContactForm } from "./useContactForm";
export { usePhoneBookImport } from "./usePhoneBookImport";

// The rules span several fields, and react-hook-form revalidates only the changed one.
function useCrossFieldValidation({ subscribe, trigger }) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors }) => {
          const invalidNames = Object.keys(errors);
          if (invalidNames.length > 0) {
            trigger(invalidNames);
          }
        },
      }),
    [subscribe, trigger],
  );
}

/**
 * The fields of a contact, without a submit button. Autofill is off, because it offers the
 * user's own name, number and address.
 *
 * @example
 * const [draft, setDraft] = useState();
 * const { openPhoneBook, phoneBookPrompts } = usePhoneBookImport(setDraft);
 * const { form, isDirty, submitForm } = useContactForm({ draft, onSaved });
 * // Render {phoneBookPrompts}, <ContactFields form={form} /> and the two buttons.
 *
 * @param {object} props
 * @param {object} props.form From `useContactForm`.
 * @param {boolean} [props.hasChannelOptions] False hides the switches, and the
 *   contact is alerted on every channel that has a destination.
 */
export function ContactFields({ form, hasChannelOptions = true }) {
  const { t } = useTranslation("contacts");
  const { control, setFocus } = form;
  const values = useWatch({ control });
  useCrossFieldValidation(form);

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label={t("form.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <PhoneField control={control} text={values.phone} />
      <FormTextField
        control={control}
        name="email"
        label={t("form.email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {hasChannelOptions && <ChannelFields form={form} values={values} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
