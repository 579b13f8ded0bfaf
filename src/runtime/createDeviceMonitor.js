import { shallow } from "zustand/shallow";

import { logError } from "./logError";
import { waitAtMost } from "./waitAtMost";

// A hung device query must not delay a countdown or a message that is already due.
export const DEVICE_STATUS_TIMEOUT_MS = 500;

const PERMISSION_NAMES = [
  "location",
  "backgroundLocation",
  "sendSms",
  "receiveSms",
  "notifications",
  "camera",
  "contacts",
];

/** Never rejects: a failed query keeps its previous value. */
const runRefreshers = (refreshers) =>
  Promise.all(refreshers.map((refresh) => refresh().catch(logError)));

/** Mirrors the phone's state into the device store. */
export function createDeviceMonitor({ services, stores }) {
  const { getState } = stores.device;
  let isOnlineReported = getState().isOnline;

  // Every change of a store runs the scheduler's tasks, and most queries repeat their last answer.
  function setState(changes) {
    const hasChanged = Object.entries(changes).some(
      ([key, value]) => !shallow(getState()[key], value),
    );
    if (hasChanged) stores.device.setState(changes);
  }

  function storePermission(name, status) {
    setState({ permissions: { ...getState().permissions, [name]: status } });
  }

  async function refreshTelephony() {
    setState(await services.telephony.getStatus());
  }

  /** Precedes the release of queued messages, since a new country can invalidate their location. */
  const waitForNetworkCountry = () =>
    waitAtMost(refreshTelephony().catch(logError), DEVICE_STATUS_TIMEOUT_MS);

  async function storeConnectivity(isOnline) {
    isOnlineReported = isOnline;
    if (isOnline && !getState().isOnline) await waitForNetworkCountry();
    setState({ isOnline: isOnlineReported });
  }

  async function refreshConnectivity() {
    await storeConnectivity(await services.network.isOnline());
  }

  async function refreshPermission(name) {
    storePermission(name, await services.permissions.getStatus(name));
  }

  const triggerRefreshers = [
    async () =>
      setState({
        isSosNotificationShown: await services.notifications.isSosShown(),
      }),
    async () =>
      setState({
        isPowerButtonRunning: await services.powerButton.isRunning(),
      }),
  ];

  const refreshers = [
    ...triggerRefreshers,
    refreshTelephony,
    refreshConnectivity,
    async () =>
      setState({ batteryPercent: await services.device.getBatteryPercent() }),
    async () =>
      setState({
        isLocationServiceEnabled: await services.location.isServiceEnabled(),
      }),
    async () =>
      setState({ restrictions: await services.restrictions.getStatus() }),
    ...PERMISSION_NAMES.map((name) => () => refreshPermission(name)),
  ];

  return {
    refreshTelephony,
    refreshConnectivity,
    storeConnectivity,
    waitForNetworkCountry,

    refreshTriggerStatus: () => runRefreshers(triggerRefreshers),

    async refreshDeviceStatus() {
      await runRefreshers(refreshers);
      setState({ isLoaded: true });
    },

    /** Asks for the permission, or opens system settings if it is blocked. Returns its status. */
    async requestPermission(name) {
      let status = await services.permissions.getStatus(name);
      if (status === "blocked") {
        await services.permissions.openSettings();
      } else {
        status = await services.permissions.request(name);
      }
      storePermission(name, status);
      return status;
    },
  };
}
