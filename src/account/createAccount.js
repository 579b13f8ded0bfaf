import { SESSION_TOKEN_KEY } from "~/network/sessionTokenKey";
import { logError } from "~/runtime/logError";

import { isSignedIn } from "./isSignedIn";

// An unreachable server is routine on a phone, and the API client records a 401.
function logUnexpectedError(error) {
  if (error.name !== "ApiError") logError(error);
}

/** Creates the operations that start, renew and end the session. */
export function createAccount({ services, stores, api }) {
  const { secureStorage } = services;
  // Incremented at each sign-in and sign-out, so that a slow renewal cannot undo one.
  let sessionVersion = 0;

  async function clearSession() {
    sessionVersion += 1;
    await secureStorage.removeItem(SESSION_TOKEN_KEY);
    stores.account.setState({ email: null, isRevoked: false });
  }

  async function signIn({ email, code }) {
    const { token, user } = await api.verifyCode({ email, code });
    sessionVersion += 1;
    // The token is stored first: the store change makes waiting emails retry.
    await secureStorage.setItem(SESSION_TOKEN_KEY, token);
    stores.account.setState({ email: user.email, isRevoked: false });
  }

  async function replaceToken() {
    const initialVersion = sessionVersion;
    const { token } = await api.refreshSession();
    if (sessionVersion === initialVersion) {
      await secureStorage.setItem(SESSION_TOKEN_KEY, token);
    }
  }

  /** Never rejects: the stored token stays valid, and the next launch tries again. */
  async function renewSession() {
    if (!isSignedIn(stores.account.getState())) return;
    await replaceToken().catch(logUnexpectedError);
  }

  /** Does not wait for the server, so it works offline: the local token is deleted first. */
  async function signOut() {
    const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
    await clearSession();
    if (token) api.revokeSession(token).catch(logUnexpectedError);
  }

  async function deleteAccount() {
    await api.deleteAccount();
    await clearSession();
  }

  return { signIn, renewSession, signOut, deleteAccount };
}
