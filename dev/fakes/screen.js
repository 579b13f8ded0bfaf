export function createFakeScreen(phone) {
  return {
    setKeepAwake: (isKeptAwake) => phone.setState({ isKeptAwake }),
    hideSplash: () => phone.setState({ isSplashHidden: true }),
  };
}
