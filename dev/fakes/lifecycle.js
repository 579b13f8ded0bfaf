export function createFakeLifecycle(phone, appProcess) {
  return {
    isForeground: () => phone.getState().isForeground,
    onChange: (listener) => appProcess.subscribe("isForeground", listener),
  };
}
