import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "~/components";
import { getNameLengthError, normalizeName } from "~/contacts/personName";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Edits the name that signs an alert, starting from `settings.userName`.
 *
 * @param {object} props
 * @param {(userName: string) => void} props.onChange Receives each valid name, normalized.
 * @param {(isValid: boolean) => void} [props.onValidityChange]
 */
export function UserNameField({ onChange, onValidityChange }) {
  const { t } = useTranslation("editor");
  const { stores } = useRuntime();
  const [text, setText] = useState(() => stores.settings.getState().userName);
  const name = normalizeName(text);

  function changeText(nextText) {
    const nextName = normalizeName(nextText);
    const isValid = getNameLengthError(nextName, t) === null;
    setText(nextText);
    onValidityChange?.(isValid);
    if (isValid) onChange(nextName);
  }

  return (
    <TextField
      label={t("name")}
      helper={name === "" ? t("nameHelper") : undefined}
      error={getNameLengthError(name, t) ?? undefined}
      value={text}
      onChangeText={changeText}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
    />
  );
}
