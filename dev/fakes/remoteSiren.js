export function createFakeRemoteSiren(phone, appProcess) {
  const isAvailable =
    phone.isAndroid() &&
    phone.getState().permissions.receiveSms !== "unavailable";

  return {
    isAvailable,
    configure(remoteSirenConfig) {
      if (isAvailable) phone.setState({ remoteSirenConfig });
    },
    getIncomingAlert: () => phone.getState().incomingAlert,
    onIncomingAlert: (listener) =>
      appProcess.subscribe("incomingAlert", listener),
    dismissIncomingAlert: () =>
      phone.setState({ incomingAlert: null, playingSound: null }),
  };
}
