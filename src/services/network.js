import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// An unknown state counts as online, so that a request is at least attempted.
const isOnlineState = (state) => state.isInternetReachable !== false;

export const network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),

  onChange(listener) {
    let wasOnline = null;
    // Android also emits an event for each change of signal strength or bandwidth.
    const subscription = addNetworkStateListener((state) => {
      const isOnline = isOnlineState(state);
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
