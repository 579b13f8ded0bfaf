import { getCountry } from "~/countries/countries";
import { predatesJourney } from "~/location/selectUsableFix";

import { listFirstDeliveries, selectAlerts } from "./selectors";

/**
 * Returns the task that removes a fix from queued alerts once a mobile network contradicts it.
 * An alert raised in airplane mode can capture a fix from before the flight.
 */
export function createLocationCorrection({ stores, outbox }) {
  // The age counts at `sendingAt`: the position at which an alert was raised stays relevant across a border.
  const hasOutdatedFix = (alert, device) =>
    alert.endedAt === null &&
    alert.content?.fix &&
    predatesJourney(alert.content.fix, device, Date.parse(alert.sendingAt)) &&
    listFirstDeliveries(alert).some(({ state }) => state === "queued");

  return function correctLocations() {
    const device = stores.device.getState();
    for (const alert of selectAlerts(stores.outbox.getState())) {
      if (!hasOutdatedFix(alert, device)) continue;
      const countryCode = getCountry(device.networkCountryCode)?.code ?? null;
      outbox.updateEntry(alert.id, {
        content: { ...alert.content, fix: null, countryCode },
      });
    }
  };
}
