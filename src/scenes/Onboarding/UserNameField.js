import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "~/components";
import { MAX_NAME_LENGTH } from "~/contacts/contactSchema";
import { useRuntime } from "~/hooks/useRuntime";

const isTooLong = (name) => name.trim().length > MAX_NAME_LENGTH;

export function UserNameField() {
  const { t } = useTranslation("onboarding");
  const { stores } = useRuntime();
  const [name, setName] = useState(() => stores.settings.getState().userName);

  function changeName(text) {
    setName(text);
    if (!isTooLong(text)) stores.settings.setState({ userName: text.trim() });
  }

  return (
    <TextField
      label={t("contact.userName")}
      helper={t("contact.userNameHelper")}
      error={
        isTooLong(name)
          ? t("contacts:errors.nameTooLong", { max: MAX_NAME_LENGTH })
          : undefined
      }
      value={name}
      onChangeText={changeName}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
    />
  );
}
