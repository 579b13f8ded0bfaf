import { useTranslation } from "react-i18next";

import { Button, useSnackbar } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { formatZonedTime } from "~/i18n/formatTime";
import { createMapLink } from "~/location/mapLink";

export function FixActions({ fix }) {
  const { t, i18n } = useTranslation("location");
  const { services, stores, locator } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const isLocating = useAppStore("device", (state) => state.isLocating);

  function shareLocation() {
    return services.sharing.shareText(
      t(fix.source === "ip" ? "share.approximateText" : "share.text", {
        link: createMapLink(fix),
        time: formatZonedTime(fix.takenAt, i18n.language),
      }),
    );
  }

  async function refreshLocation() {
    const previousFix = stores.location.getState().fix;
    await locator.refreshLocation();
    if (stores.location.getState().fix === previousFix) {
      showSnackbar({ message: t("refreshFailed") });
    }
  }

  return (
    <>
      <Button
        icon="share-variant-outline"
        label={t("share.action")}
        onPress={shareLocation}
      />
      <Button
        variant="outlined"
        icon="refresh"
        label={t(isLocating ? "refreshing" : "refresh")}
        isLoading={isLocating}
        onPress={refreshLocation}
      />
    </>
  );
}
