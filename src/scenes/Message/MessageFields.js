import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Text, TextField } from "~/components";
import { MAX_NAME_LENGTH } from "~/contacts/contactSchema";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { sizes, spacing } from "~/theme";

import { useAutosave } from "./useAutosave";

/** Owns the text being typed, so that a keystroke does not render the preview again. */
export function MessageFields({ partCount }) {
  const { t } = useTranslation("editor");
  const { stores } = useRuntime();
  const defaultText = t("message:defaultText");
  const [name, setName] = useState(() => stores.settings.getState().userName);
  const [text, setText] = useState(
    () => stores.settings.getState().messageText || defaultText,
  );
  const nameAutosave = useAutosave();
  const textAutosave = useAutosave();
  const hasWriteFailure = useAppStore(
    "storageStatus",
    (state) => state.hasWriteFailure,
  );
  const isNameTooLong = name.trim().length > MAX_NAME_LENGTH;

  function changeName(value) {
    setName(value);
    if (value.trim().length <= MAX_NAME_LENGTH) {
      nameAutosave.scheduleSave({ userName: value.trim() });
    }
  }

  function changeText(value) {
    setText(value);
    // The default is stored as "", so that it follows the app's language.
    const isDefault = value.trim() === "" || value === defaultText;
    textAutosave.scheduleSave({ messageText: isDefault ? "" : value });
  }

  function getSaveState() {
    if (hasWriteFailure || isNameTooLong) {
      return "unsaved";
    }
    return nameAutosave.isPending || textAutosave.isPending
      ? "saving"
      : "saved";
  }

  const saveState = getSaveState();
  return (
    <>
      <TextField
        label={t("name")}
        value={name}
        onChangeText={changeName}
        error={
          isNameTooLong
            ? t("contacts:errors.nameTooLong", { max: MAX_NAME_LENGTH })
            : undefined
        }
        helper={name.trim() === "" ? t("nameHelper") : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
      />
      <TextField
        multiline
        label={t("text")}
        value={text}
        onChangeText={changeText}
        placeholder={defaultText}
        inputStyle={styles.textInput}
        helper={text.trim() === "" ? t("emptyHelper") : undefined}
      />
      <View style={styles.status}>
        <Text
          variant="caption"
          tone={saveState === "unsaved" ? "error" : "muted"}
        >
          {t(`saveState.${saveState}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {t("partCount", { count: partCount })}
        </Text>
      </View>
      {hasWriteFailure && (
        <Banner
          tone="error"
          title={t("writeFailure.title")}
          message={t("writeFailure.message")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A margin, unlike padding, keeps scrolled text clear of the label.
  textInput: {
    minHeight: sizes.emergencyButton,
    marginVertical: spacing.lg,
    paddingTop: 0,
    paddingBottom: 0,
  },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
