export function createFakeBackground(phone, appProcess) {
  function setAndroidState(changes) {
    if (phone.isAndroid()) phone.setState(changes);
  }

  return {
    isAvailable: phone.isAndroid(),
    setCommandHandler(handler) {
      appProcess.commandHandler = handler;
    },
    setStatus: (serviceStatus) => setAndroidState({ serviceStatus }),
    scheduleWakeUp: ({ atMs, whenOnline }) =>
      setAndroidState({ wakeUp: { atMs, whenOnline } }),
    setPeriodicWakeUp: (isPeriodicWakeUpEnabled) =>
      setAndroidState({ isPeriodicWakeUpEnabled }),
    setLanguage: (nativeLanguage) => setAndroidState({ nativeLanguage }),
  };
}
