import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getLocationUpdateState, listFirstDeliveries } from "~/alert/selectors";
import { Banner, Button, Card, ListRow, useSnackbar } from "~/components";
import { hasLeftPhone, isDirectSms } from "~/delivery/delivery";
import { useAppStore } from "~/hooks/useAppStore";
import { useLocationAccessProblem } from "~/hooks/useLocationAccessProblem";
import { useNow } from "~/hooks/useNow";
import { useRuntime } from "~/hooks/useRuntime";
import { formatClockTime } from "~/i18n/formatTime";
import { spacing } from "~/theme";

function getUpdateMode(reachedDeliveries, canRunInBackground) {
  if (reachedDeliveries.some(isDirectSms)) return "automatic";
  if (!reachedDeliveries.some(({ channel }) => channel === "email"))
    return "manual";
  return canRunInBackground ? "automatic" : "foreground";
}

export function LocationUpdates({ alert }) {
  const { t, i18n } = useTranslation("alert");
  const { engine, services } = useRuntime();
  const updateState = getLocationUpdateState(
    alert,
    useAppStore("settings"),
    useNow(10_000),
  );
  const accessProblem = useLocationAccessProblem();
  const reachedDeliveries = listFirstDeliveries(alert).filter(hasLeftPhone);
  if (updateState === "off" || reachedDeliveries.length === 0) return null;
  if (accessProblem) {
    return (
      <Banner
        tone="warning"
        {...accessProblem}
        message={t("updates.noAccess")}
      />
    );
  }

  const mode = getUpdateMode(
    reachedDeliveries,
    services.background.isAvailable,
  );
  const isPaused = updateState === "paused" && mode !== "manual";
  const key = isPaused ? "paused" : mode;
  const lastSentAt = alert.deliveries.findLast(
    ({ kind, state }) => kind === "location" && state === "sent",
  )?.sentAt;
  const lastUpdate =
    lastSentAt &&
    t("updates.lastSent", { time: formatClockTime(lastSentAt, i18n.language) });

  return (
    <Card>
      <ListRow
        icon={isPaused ? "map-marker-off-outline" : "map-marker-radius-outline"}
        title={t(`updates.${key}.title`)}
        subtitle={[t(`updates.${key}.message`), lastUpdate]
          .filter(Boolean)
          .join(" ")}
      />
      {isPaused && (
        <Button
          variant="tonal"
          size="compact"
          icon="play-outline"
          label={t("updates.resume")}
          onPress={() => engine.resumeLocationUpdates()}
          style={styles.button}
        />
      )}
      {reachedDeliveries.some(({ usesComposer }) => usesComposer) && (
        <TextLocationButton />
      )}
    </Card>
  );
}

function TextLocationButton() {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const [isLocating, setIsLocating] = useState(false);

  async function textLocation() {
    setIsLocating(true);
    const hasLocation = await engine.textCurrentLocation();
    setIsLocating(false);
    if (!hasLocation) showSnackbar({ message: t("updates.noLocation") });
  }

  return (
    <Button
      variant="tonal"
      size="compact"
      icon="message-text-outline"
      label={t("updates.textLocation")}
      isLoading={isLocating}
      onPress={textLocation}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
