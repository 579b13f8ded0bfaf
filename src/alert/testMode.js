export const TEST_MODE_DURATION_MS = 60 * 60_000;

export function isTestModeOn({ testModeUntilMs }, nowMs) {
  return testModeUntilMs !== null && nowMs < testModeUntilMs;
}

/** Returns the task that turns test mode off, so that it cannot mark a later emergency as a test. */
export function createTestModeExpiry(settingsStore) {
  return function expireTestMode(nowMs) {
    const settings = settingsStore.getState();
    const latestEndMs = nowMs + TEST_MODE_DURATION_MS;
    // The clock was set back, which must not prolong test mode.
    if (settings.testModeUntilMs > latestEndMs)
      settingsStore.setState({ testModeUntilMs: latestEndMs });
    if (isTestModeOn(settings, nowMs))
      return { timerMs: settings.testModeUntilMs };
    if (settings.testModeUntilMs !== null)
      settingsStore.setState({ testModeUntilMs: null });
  };
}
