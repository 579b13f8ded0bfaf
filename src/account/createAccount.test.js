import { SESSION_TOKEN_KEY } from "~/network/sessionTokenKey";

import { TEST_LOGIN } from "../../dev/fakes/api";
import { createTestRuntime } from "../../dev/testing/createTestRuntime";

const readToken = ({ services }) =>
  services.secureStorage.getItem(SESSION_TOKEN_KEY);

async function startApp(options) {
  const app = await createTestRuntime({ isSignedIn: true, ...options });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("keeps the session across a restart", async () => {
  const app = await startApp({ isSignedIn: false });
  await app.api.requestCode(TEST_LOGIN);
  await app.account.signIn(TEST_LOGIN);
  await jest.advanceTimersByTimeAsync(1000);

  await app.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.stores.account.getState()).toEqual({
    email: "alex@example.com",
    isRevoked: false,
  });
});

it("replaces the token at launch", async () => {
  const app = await startApp();

  expect(await readToken(app)).toBe("session-token-1");
});

it("makes no request at launch when signed out", async () => {
  const app = await startApp({ isSignedIn: false });

  expect(app.phone.api.requests.map(({ route }) => route)).not.toContain(
    "POST /auth/refresh",
  );
});

it.each(["offline", "unavailable", "hang"])(
  "stays signed in when the renewal fails in mode %s",
  async (mode) => {
    const app = await startApp({ apiSwitches: { mode } });

    await jest.advanceTimersByTimeAsync(8000);

    expect(app.stores.account.getState().isRevoked).toBe(false);
    expect(await readToken(app)).toBe(TEST_LOGIN.token);
  },
);

it("detects a revoked token at launch", async () => {
  const app = await startApp();
  app.phone.api.revokeTokens();

  await app.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.stores.account.getState().isRevoked).toBe(true);
});

it("does not restore the token when a renewal ends after sign-out", async () => {
  const app = await startApp({ apiSwitches: { delayMs: 3000 } });

  await app.account.signOut();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await readToken(app)).toBeNull();
});

it("revokes the token on the server at sign-out", async () => {
  const app = await startApp();
  const token = await readToken(app);

  await app.account.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.phone.api.requests.at(-1)).toMatchObject({
    route: "POST /auth/logout",
    token,
  });
});

it("signs out without waiting for a hanging server", async () => {
  const app = await startApp({ apiSwitches: { mode: "hang" } });

  await app.account.signOut();

  expect(app.stores.account.getState().email).toBeNull();
  expect(await readToken(app)).toBeNull();
});

it("keeps the session when the account deletion fails", async () => {
  const app = await startApp({ apiSwitches: { mode: "unavailable" } });

  await expect(app.account.deleteAccount()).rejects.toMatchObject({
    status: 503,
  });

  expect(await readToken(app)).toBe(TEST_LOGIN.token);
});
