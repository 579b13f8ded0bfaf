import { SESSION_TOKEN_KEY } from "~/network/sessionTokenKey";

import { isSignedIn } from "./isSignedIn";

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
    const accountState = stores.account.getState();
    try {
      if (isSignedIn(accountState)) {
        await replaceToken();
      } else {
        // The iOS keychain keeps a token after the app is uninstalled.
        await secureStorage.removeItem(SESSION_TOKEN_KEY);
      }
    } catch (error) {
      // Being offline is routine, and the API client records a 401.
      if (error.name !== "ApiError") {
        console.warn("Session renewal failed.", error);
      }
    }
  }

  /**
   * Signs out on this device first, so that it works offline. Resolves to
   * whether the server also revoked the token, which no device holds any more.
   */
  async function signOut() {
    const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
    await clearSession();
    return api.revokeSession(token).then(
      () => true,
      () => false,
    );
  }

  async function deleteAccount() {
    await api.deleteAccount();
    await clearSession();
  }

  return { signIn, renewSession, signOut, deleteAccount, clearSession };
}
