import { SESSION_TOKEN_KEY } from "~/network/sessionTokenKey";
import { encodeValue, ENTRY_KEY_PREFIX } from "~/storage/storageFormat";

import { TEST_LOGIN } from "../fakes/apiRoutes";

/** Returns the state of a phone on which the app has already stored the given data. */
export function createPhoneState({
  contacts = [],
  settings,
  location,
  outboxEntries = [],
  isSignedIn = false,
  ...phoneState
}) {
  const storedValues = [
    ["settings", { onboardingStep: null, ...settings }],
    ["contacts", { contacts }],
    ["account", { email: isSignedIn ? TEST_LOGIN.email : null }],
    ["location", { ...location }],
    ...outboxEntries.map((entry) => [ENTRY_KEY_PREFIX + entry.id, entry]),
  ].map(([key, data]) => [key, encodeValue(data)]);

  return {
    secureStorage: isSignedIn ? { [SESSION_TOKEN_KEY]: TEST_LOGIN.token } : {},
    ...phoneState,
    storage: { ...Object.fromEntries(storedValues), ...phoneState.storage },
  };
}
