export function createFakeLocation(phone) {
  function canLocate() {
    const { permissions, isLocationServiceEnabled } = phone.getState();
    return permissions.location === "granted" && isLocationServiceEnabled;
  }

  async function measureFix() {
    const { fixDelayMs } = phone.getState();
    if (fixDelayMs > 0) {
      await new Promise((resolve) => phone.setTimer(resolve, fixDelayMs));
    }
    await phone.waitForState((state) => state.position !== null);
    return { ...phone.getState().position, takenAt: new Date().toISOString() };
  }

  async function requestFix(timeoutMs) {
    const { fixRequestCount, isGpsHung } = phone.getState();
    phone.setState({ fixRequestCount: fixRequestCount + 1 });
    if (!canLocate()) return null;
    if (isGpsHung) return new Promise(() => {});
    let timer;
    const timeout = new Promise((resolve) => {
      timer = phone.setTimer(() => resolve(null), timeoutMs);
    });
    const fix = await Promise.race([measureFix(), timeout]);
    phone.clearTimer(timer);
    if (fix) phone.setState({ lastKnownFix: fix });
    return fix;
  }

  return {
    requestFix,
    getLastKnownFix: () => (canLocate() ? phone.getState().lastKnownFix : null),
    isServiceEnabled: () => phone.getState().isLocationServiceEnabled,
    openServiceSettings: () => phone.addRecord("openedSettings", "location"),
  };
}
