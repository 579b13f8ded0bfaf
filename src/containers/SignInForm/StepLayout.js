import { StyleSheet, View } from "react-native";

import { spacing } from "~/theme";

import { RequestErrorBanner } from "./RequestErrorBanner";

export function StepLayout({ rootErrorKey, submitButton, children }) {
  return (
    <View style={styles.step}>
      {/* Above the fields, where the keyboard cannot cover it. */}
      {rootErrorKey && <RequestErrorBanner errorKey={rootErrorKey} />}
      {children}
      <View style={styles.submitButton}>{submitButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: spacing.md },
  submitButton: { marginTop: "auto" },
});
