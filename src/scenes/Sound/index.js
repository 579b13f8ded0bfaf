import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Screen, Text } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppStore } from "~/hooks/useAppStore";
import { useReduceMotion } from "~/hooks/useReduceMotion";
import { useRuntime } from "~/hooks/useRuntime";
import { radii, spacing, useAppTheme } from "~/theme";

import { SoundEmblem } from "./SoundEmblem";
import { Strobe } from "./Strobe";
import { useSoundPlayback } from "./useSoundPlayback";

const ICONS = { siren: "alarm-light", whistle: "whistle" };

export function Sound({ route }) {
  const { name } = route.params;
  const { t } = useTranslation("sound");
  const { gradients } = useAppTheme();
  const { services, stores } = useRuntime();
  const { status, startSound, stopSound } = useSoundPlayback(name);
  const isStrobeEnabled = useAppStore(
    "settings",
    (state) => state.isStrobeEnabled,
  );
  const isMotionReduced = useReduceMotion();
  const isFocused = useIsFocused();

  const isOn = status === "playing" || status === "starting";
  const isFlashing =
    status === "playing" && isStrobeEnabled && !isMotionReduced;
  const title = t(`${name}.${status}`);
  useAnnouncement(title);

  function getDescription() {
    if (status === "failed") return t("player.failedHint");
    if (!isOn) return t(`${name}.purpose`);
    const volume = t(
      services.sound.controlsVolume
        ? "player.fullVolume"
        : "player.raiseVolume",
    );
    return isFlashing ? `${volume} · ${t("player.flashing")}` : volume;
  }

  return (
    <Screen
      testID="sound-screen"
      gradient={name}
      background={isFlashing && isFocused && <Strobe />}
      contentStyle={styles.content}
      footer={
        <>
          {isMotionReduced ? (
            <Text variant="caption" tone="onColor" align="center">
              {t("player.reducedMotion")}
            </Text>
          ) : (
            <Button
              variant="onColorTonal"
              size="compact"
              icon={isStrobeEnabled ? "flash-off" : "flash"}
              label={t(
                isStrobeEnabled
                  ? "player.disableStrobe"
                  : "player.enableStrobe",
              )}
              onPress={() =>
                stores.settings.setState({ isStrobeEnabled: !isStrobeEnabled })
              }
              // An opaque fill keeps the off switch readable during a flash.
              style={[
                styles.strobeButton,
                { backgroundColor: gradients[name].accent },
              ]}
            />
          )}
          <Button
            variant="onColor"
            size="emergency"
            icon={isOn ? "stop" : "play"}
            label={t(isOn ? `${name}.stop` : `${name}.start`)}
            onPress={isOn ? stopSound : startSound}
          />
        </>
      }
    >
      <SoundEmblem
        icon={status === "failed" ? "volume-off" : ICONS[name]}
        hasOuterRing={isOn}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" tone="onColor" align="center">
          {title}
        </Text>
        <Text tone="onColor" align="center">
          {getDescription()}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", gap: spacing.xl },
  texts: { alignSelf: "stretch", gap: spacing.sm },
  strobeButton: { alignSelf: "center", borderRadius: radii.pill },
});
