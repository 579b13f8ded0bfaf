import { subscribeToAndroidEvent, wayflareAndroid } from "./wayflareAndroid";

function parseAlert(nativeAlert) {
  if (!nativeAlert) return null;
  const { receivedAtMs, ...alert } = nativeAlert;
  return { ...alert, receivedAt: new Date(receivedAtMs).toISOString() };
}

export const remoteSiren = {
  isAvailable: wayflareAndroid?.hasReceiveSmsPermissionInManifest ?? false,

  async configure(settings) {
    await wayflareAndroid?.configureRemoteSiren(settings);
  },

  async getIncomingAlert() {
    return parseAlert(await wayflareAndroid?.getIncomingAlert());
  },

  onIncomingAlert: (listener) =>
    subscribeToAndroidEvent("onIncomingAlert", ({ alert }) =>
      listener(parseAlert(alert)),
    ),

  async dismissIncomingAlert() {
    await wayflareAndroid?.dismissIncomingAlert();
  },
};
