export function createFakePowerButton(phone, appProcess) {
  const isAvailable = phone.isAndroid();

  function setAndroidState(changes) {
    if (isAvailable) phone.setState(changes);
  }

  return {
    isAvailable,
    setEnabled: (isEnabled) =>
      setAndroidState({
        isPowerButtonEnabled: isEnabled,
        isPowerButtonRunning:
          isEnabled && !phone.getState().isPowerButtonStartRefused,
      }),
    isRunning: () => isAvailable && phone.getState().isPowerButtonRunning,
    setPracticeMode: (isPowerPracticeEnabled) =>
      setAndroidState({ isPowerPracticeEnabled, powerPressTimesMs: [] }),
    onPracticePress: (listener) =>
      appProcess.subscribe("lastPracticePress", listener),
    openSystemEmergencySettings() {
      if (isAvailable) phone.addRecord("openedSettings", "systemEmergency");
    },
  };
}
