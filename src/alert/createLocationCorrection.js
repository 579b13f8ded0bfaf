import { getCountry } from "~/countries/countries";
import { hasLeftPhone } from "~/delivery/delivery";
import { isOldFixFromOtherCountry } from "~/location/selectUsableFix";

import { listFirstDeliveries, selectAlerts } from "./selectors";

// Once one message has left, the content stays as it is, so that the history shows what was sent.
const isUnsent = (alert) =>
  listFirstDeliveries(alert).every(
    (delivery) => delivery.state !== "sending" && !hasLeftPhone(delivery),
  );

/**
 * Returns the task that removes a fix from unsent alerts once a mobile network contradicts it.
 * An alert raised in airplane mode can capture a fix from before the flight.
 */
export function createLocationCorrection({ stores, outbox }) {
  // The age counts at `sendingAt`: the position at which an alert was raised stays relevant across a border.
  const hasOutdatedFix = (alert, device) =>
    alert.endedAt === null &&
    alert.content?.fix &&
    isOldFixFromOtherCountry(
      alert.content.fix,
      device,
      Date.parse(alert.sendingAt),
    ) &&
    isUnsent(alert);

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
