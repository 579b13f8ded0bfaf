import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  EmptyState,
  FormTextField,
  Screen,
  Text,
  useDiscardGuard,
} from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import {
  createRecipientFormSchema,
  MAX_RECIPIENT_COUNT,
} from "~/photoMail/recipientSchema";

import { ContactSuggestions } from "./ContactSuggestions";
import { RecipientList } from "./RecipientList";

export function PhotoRecipients() {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const { stores } = useRuntime();
  const recipients = useAppStore("settings", (state) => state.photoRecipients);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(createRecipientFormSchema(recipients)),
    defaultValues: { addresses: "" },
  });
  const { isDirty } = formState;
  const { discardDialog } = useDiscardGuard(isDirty);

  const addAddresses = handleSubmit(({ addresses }) => {
    stores.settings.setState({ photoRecipients: addresses });
    reset();
  });

  const footer = isDirty ? (
    <Button icon="plus" label={t("recipients.add")} onPress={addAddresses} />
  ) : (
    <Button label={t("common:done")} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen title={t("recipients.title")} footer={footer}>
      <Text tone="muted">{t("recipients.intro")}</Text>
      <FormTextField
        control={control}
        name="addresses"
        label={t("recipients.label")}
        formatError={(key) => t(key, { limit: MAX_RECIPIENT_COUNT })}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addAddresses}
      />
      {recipients.length > 0 && <RecipientList recipients={recipients} />}
      <ContactSuggestions recipients={recipients} />
      {recipients.length === 0 && (
        <EmptyState
          icon="email-plus-outline"
          title={t("recipients.empty.title")}
          message={t("recipients.empty.message")}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
