import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "~/components";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { describePhotoMail } from "~/photoMail/describePhotoMail";
import { spacing } from "~/theme";

/** The actions for an unsent photo: Sign in or Retry after a failure, and Share. */
export function PhotoRecoveryActions({ entry, size }) {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const { services, photoMail } = useRuntime();
  const reportError = useErrorSnackbar(t("shareFailed"));
  const { isFailed, needsSignIn } = describePhotoMail(entry);

  function sharePhoto() {
    services.photos.share(entry.fileName).catch(reportError);
  }

  const retryProps = needsSignIn
    ? {
        icon: "login",
        label: t("signIn"),
        onPress: () => navigation.navigate("SignIn"),
      }
    : {
        icon: "refresh",
        label: t("retry"),
        onPress: () => photoMail.retryPhoto(entry.id),
      };

  return (
    <View style={styles.actions}>
      {isFailed && <Button size={size} style={styles.button} {...retryProps} />}
      <Button
        variant="tonal"
        size={size}
        icon="share-variant"
        label={t("share")}
        style={styles.button}
        onPress={sharePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
