import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

/**
 * Returns the latest incoming alert: undefined while loading, null if there is none. Leaving the
 * screen stops the siren and erases the stored text.
 */
export function useIncomingAlert() {
  const { remoteSiren } = useRuntime().services;
  const navigation = useNavigation();
  const [incomingAlert, setIncomingAlert] = useState();

  useEffect(() => {
    async function loadIncomingAlert() {
      const storedAlert = await remoteSiren.getIncomingAlert();
      // The text stays readable after the stored copy is erased.
      setIncomingAlert((shownAlert) => storedAlert ?? shownAlert ?? null);
    }
    loadIncomingAlert();
    return remoteSiren.onIncomingAlert(loadIncomingAlert);
  }, [remoteSiren]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        remoteSiren.dismissIncomingAlert(),
      ),
    [navigation, remoteSiren],
  );

  return incomingAlert;
}
