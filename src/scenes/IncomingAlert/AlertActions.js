import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, useSnackbar } from "~/components";
import { formatPhoneNumber } from "~/contacts/formatPhoneNumber";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { usePlayingSoundName } from "~/hooks/usePlayingSoundName";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

export function AlertActions({ senderPhone, mapLink }) {
  const { t } = useTranslation("sound");
  const { sharing, sound, telephony } = useRuntime().services;
  const { showSnackbar } = useSnackbar();
  const reportMapError = useErrorSnackbar(t("incoming.mapFailed"));
  const isSounding = usePlayingSoundName() !== null;

  async function callSender() {
    await sound.stop();
    const isDialled = await telephony.dial(senderPhone);
    if (!isDialled) {
      showSnackbar({
        message: t("incoming.callFailed", {
          phone: formatPhoneNumber(senderPhone),
        }),
      });
    }
  }

  async function openMap() {
    await sound.stop();
    await sharing.openUrl(mapLink).catch(reportMapError);
  }

  const linkProps = {
    variant: isSounding ? "onColorTonal" : "onColor",
    style: styles.link,
  };

  return (
    <>
      <View style={styles.links}>
        {senderPhone && (
          <Button
            {...linkProps}
            icon="phone"
            label={t("incoming.call")}
            onPress={callSender}
          />
        )}
        {mapLink && (
          <Button
            {...linkProps}
            icon="map-marker"
            label={t("incoming.openMap")}
            onPress={openMap}
          />
        )}
      </View>
      <Button
        variant={isSounding ? "onColor" : "onColorText"}
        size="emergency"
        icon={isSounding ? "stop" : "volume-off"}
        label={t(isSounding ? "siren.stop" : "siren.stopped")}
        isDisabled={!isSounding}
        onPress={() => sound.stop()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  link: { flexGrow: 1 },
});
