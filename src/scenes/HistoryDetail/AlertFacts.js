import { useTranslation } from "react-i18next";

import { Card, ListRow } from "~/components";
import { formatDateTime } from "~/i18n/formatTime";
import { formatCoordinates } from "~/location/mapLink";

function describeFix(fix, t) {
  if (!fix) return t("history.noLocation");
  const coordinates = formatCoordinates(fix);
  return fix.source === "ip"
    ? t("history.approximateLocation", { coordinates })
    : coordinates;
}

export function AlertFacts({ alert }) {
  const { t, i18n } = useTranslation("alert");
  return (
    <Card>
      <ListRow
        icon="clock-outline"
        title={t("history.started")}
        subtitle={formatDateTime(alert.startedAt, i18n.language)}
      />
      {alert.endedAt && (
        <ListRow
          icon="clock-check-outline"
          title={t("history.ended")}
          subtitle={formatDateTime(alert.endedAt, i18n.language)}
        />
      )}
      <ListRow
        icon="gesture-tap"
        title={t("history.startedBy")}
        subtitle={t(`history.trigger.${alert.trigger}`)}
      />
      {alert.content && (
        <ListRow
          icon="map-marker-outline"
          title={t("history.location")}
          subtitle={describeFix(alert.content.fix, t)}
        />
      )}
    </Card>
  );
}
