export const ANDROID_PERMISSIONS = [
  "sendSms",
  "receiveSms",
  "backgroundLocation",
];

export function createFakePermissions(phone) {
  function getStatus(name) {
    const status = phone.getState().permissions[name];
    if (!status) throw new Error(`Unknown permission "${name}".`);
    return !phone.isAndroid() && ANDROID_PERMISSIONS.includes(name)
      ? "unavailable"
      : status;
  }

  function request(name) {
    const status = getStatus(name);
    if (name === "backgroundLocation" && status !== "unavailable") {
      const locationStatus =
        getStatus("location") === "granted" ? "granted" : request("location");
      if (locationStatus !== "granted") return locationStatus;
    }
    phone.addRecord("permissionRequests", name);
    if (!["undetermined", "denied"].includes(status)) return status;
    const answer = phone.getState().permissionAnswer;
    // iOS asks once, and Android twice.
    const isLastRequest = !phone.isAndroid() || status === "denied";
    const nextStatus =
      answer === "denied" && isLastRequest ? "blocked" : answer;
    phone.setState({ permissions: { [name]: nextStatus } });
    return nextStatus;
  }

  return {
    getStatus,
    request,
    openSettings: () => phone.addRecord("openedSettings", "app"),
  };
}
