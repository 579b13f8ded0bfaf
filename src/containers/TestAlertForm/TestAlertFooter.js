import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, FieldMessage } from "~/components";

/** The form's next action, for a `Screen`'s footer. `form` is from `useTestAlertForm`. */
export function TestAlertFooter({ form }) {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();

  if (form.contacts.length === 0) {
    return (
      <Button
        icon="plus"
        label={t("contacts:add")}
        onPress={() => navigation.navigate("ContactForm")}
      />
    );
  }
  return (
    <>
      <FieldMessage error={form.error} />
      <Button
        icon="send-outline"
        label={t("test.send")}
        onPress={form.startTestAlert}
      />
    </>
  );
}
