export function createFakeTelephony(phone, appProcess) {
  return {
    getStatus() {
      if (!phone.isAndroid()) {
        return { networkCountryCode: null, simCountryCode: null, hasSim: null };
      }
      const state = phone.getState();
      const hasSim = state.simCount > 0;
      return {
        networkCountryCode: state.hasSignal ? state.networkCountryCode : null,
        simCountryCode: hasSim ? state.simCountryCode : null,
        hasSim,
      };
    },
    onServiceRestored: (listener) =>
      appProcess.subscribe("hasSignal", (hasSignal) => {
        if (hasSignal && phone.isAndroid()) listener();
      }),
    dial(number) {
      const { canDial } = phone.getState();
      if (canDial) phone.addRecord("dialledNumbers", number);
      return canDial;
    },
  };
}
