export function createFakeNetwork(phone, appProcess) {
  return {
    isOnline: () => phone.getState().isOnline,
    onChange: (listener) => appProcess.subscribe("isOnline", listener),
  };
}
