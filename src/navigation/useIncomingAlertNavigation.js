import { useEffect } from "react";

import { useRuntime } from "~/hooks/useRuntime";

import { navigationRef } from "./navigationRef";

/**
 * Opens IncomingAlert when a contact's text has sounded the remote siren: on receipt, at launch
 * and on each return to the foreground. It waits for a countdown, whose Cancel must stay in view.
 */
export function useIncomingAlertNavigation() {
  const { lifecycle, remoteSiren } = useRuntime().services;

  useEffect(() => {
    let openedReceivedAt = null;

    async function openIncomingAlert() {
      const incomingAlert = await remoteSiren.getIncomingAlert();
      if (!incomingAlert || incomingAlert.receivedAt === openedReceivedAt)
        return;
      if (!navigationRef.isReady()) return;
      if (navigationRef.getCurrentRoute().name === "Countdown") return;
      openedReceivedAt = incomingAlert.receivedAt;
      navigationRef.navigate("IncomingAlert", undefined, { pop: true });
    }

    openIncomingAlert();
    const subscriptions = [
      navigationRef.addListener("ready", openIncomingAlert),
      navigationRef.addListener("state", openIncomingAlert),
      remoteSiren.onIncomingAlert(openIncomingAlert),
      lifecycle.onChange(openIncomingAlert),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [lifecycle, remoteSiren]);
}
