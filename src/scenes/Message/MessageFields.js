import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Text, TextField } from "~/components";
import { isBlank } from "~/contacts/normalizeInput";
import { UserNameField } from "~/containers/UserNameField";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { sizes, spacing } from "~/theme";

import { useAutosave } from "./useAutosave";

/** Owns the text being typed, so that a keystroke does not render the preview again. */
export function MessageFields({ partCount }) {
  const { t } = useTranslation("editor");
  const { stores } = useRuntime();
  const defaultText = t("message:defaultText");
  const [isNameValid, setIsNameValid] = useState(true);
  const [text, setText] = useState(
    () => stores.settings.getState().messageText || defaultText,
  );
  const nameAutosave = useAutosave();
  const textAutosave = useAutosave();
  const hasWriteFailure = useAppStore(
    "storageStatus",
    (state) => state.hasWriteFailure,
  );

  function changeText(value) {
    setText(value);
    // The default is stored as "", so that it follows the app's language.
    const isDefault = isBlank(value) || value === defaultText;
    textAutosave.scheduleSave({ messageText: isDefault ? "" : value });
  }

  function getSaveState() {
    if (hasWriteFailure || !isNameValid) {
      return "unsaved";
    }
    return nameAutosave.isPending || textAutosave.isPending
      ? "saving"
      : "saved";
  }

  const saveState = getSaveState();
  return (
    <>
      <UserNameField
        onChange={(userName) => nameAutosave.scheduleSave({ userName })}
        onValidityChange={setIsNameValid}
      />
      <TextField
        multiline
        label={t("text")}
        value={text}
        onChangeText={changeText}
        placeholder={defaultText}
        inputStyle={styles.textInput}
        helper={isBlank(text) ? t("emptyHelper") : undefined}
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
