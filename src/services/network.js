import axios from "axios";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { server } from "./server";

const PROBE_TIMEOUT_MS = 5000;

// Any status proves a connection, since a captive portal cannot answer over HTTPS.
function probeServer() {
  return axios
    .get(`${server.baseUrl}/health`, {
      timeout: PROBE_TIMEOUT_MS,
      validateStatus: null,
    })
    .then(
      () => true,
      () => false,
    );
}

async function isOnlineState({ isConnected, isInternetReachable }) {
  // An unknown state counts as online, so that a request is at least attempted.
  if (isInternetReachable !== false) return true;
  // Android validates a network against Google's servers, which some countries and firewalls block.
  return isConnected === true && probeServer();
}

// The latest result of a query or an event. Doze can change it without an event.
let wasOnline = false;

export const network = {
  async isOnline() {
    wasOnline = await isOnlineState(await getNetworkStateAsync());
    return wasOnline;
  },

  onChange(listener) {
    let lastStateJson = null;
    const subscription = addNetworkStateListener(async (state) => {
      const stateJson = JSON.stringify(state);
      // Android also emits an event for each change of signal strength or bandwidth.
      if (wasOnline && stateJson === lastStateJson) return;
      lastStateJson = stateJson;
      const isOnline = await isOnlineState(state);
      // The network changed during the probe.
      if (stateJson !== lastStateJson) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
