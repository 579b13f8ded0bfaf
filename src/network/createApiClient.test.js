import { createFakeApi, TEST_LOGIN } from "../../dev/fakes/api";
import { createTestRuntime } from "../../dev/testing/createTestRuntime";
import { createApiClient } from "./createApiClient";
import { SESSION_TOKEN_KEY } from "./sessionTokenKey";

const MAIL = {
  id: "0b9d6c1a-3f52-4e87-a1c4-5d2e7f908b36",
  alertId: "alert-1",
  to: ["sam@example.com"],
  subject: "SOS",
  body: "I need help.",
  language: "en",
};

beforeEach(() => jest.useFakeTimers());

async function startApp(apiSwitches) {
  const app = await createTestRuntime({ isSignedIn: true });
  await jest.advanceTimersByTimeAsync(0);
  app.phone.api.setSwitches(apiSwitches);
  app.phone.api.requests.length = 0;
  return app;
}

/** Returns a function that gives the rejection of `promise`, or null while there is none. */
function trackRejection(promise) {
  let rejection = null;
  promise.catch((error) => {
    rejection = error;
  });
  return () => rejection;
}

describe("timeouts", () => {
  it("rejects a hanging request after 8 s", async () => {
    const { api } = await startApp({ mode: "hang" });
    const getRejection = trackRejection(api.sendMail(MAIL));

    await jest.advanceTimersByTimeAsync(7999);
    expect(getRejection()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(getRejection()).toMatchObject({ status: null, code: "timeout" });
  });

  it("lets a photo upload take 45 s", async () => {
    const { api, services } = await startApp({ delayMs: 45_000 });
    const fileName = await services.photos.save({ uri: "file:///photo.jpg" });

    const upload = api.sendPhotoMail({ ...MAIL, fileName });
    await jest.advanceTimersByTimeAsync(45_000);

    await expect(upload).resolves.toEqual({ id: MAIL.id });
  });
});

describe("retries", () => {
  it.each([
    ["getMail", MAIL.id, 3],
    ["getIpLocation", undefined, 3],
    ["sendMail", MAIL, 1],
    ["cancelMail", MAIL.id, 1],
    ["requestCode", { email: TEST_LOGIN.email }, 1],
  ])(
    "retries %s after a 503 only if it is a read",
    async (method, argument, expectedCount) => {
      const { api, phone } = await startApp({ mode: "unavailable" });

      const getRejection = trackRejection(api[method](argument));
      await jest.advanceTimersByTimeAsync(8000);

      expect(getRejection().status).toBe(503);
      expect(phone.api.requests).toHaveLength(expectedCount);
    },
  );

  it("counts the retries of a read against its 8 s timeout", async () => {
    const { api } = await startApp({ mode: "hang" });

    const getRejection = trackRejection(api.getIpLocation());
    await jest.advanceTimersByTimeAsync(8000);

    expect(getRejection().code).toBe("timeout");
  });
});

describe("errors", () => {
  it.each([
    [{ mode: "offline" }, { status: null, code: "network_error" }],
    [{ isQuotaExceeded: true }, { status: 429, code: "quota_exceeded" }],
  ])("rejects with the status and code for %j", async (switches, expected) => {
    const { api } = await startApp(switches);

    await expect(api.sendMail(MAIL)).rejects.toMatchObject(expected);
  });

  it("keeps the status of a proxy's HTML error page", async () => {
    const response = { status: 502, data: "<h1>Bad Gateway</h1>" };
    const adapter = () => Promise.reject({ message: "502", response });
    const api = createApiClient({ services: { server: { adapter } } });

    await expect(api.requestCode(TEST_LOGIN)).rejects.toMatchObject({
      status: 502,
      code: "http_error",
    });
  });

  it("rejects a captive portal's 200 response", async () => {
    const { services, stores } = await startApp();
    const adapter = async (config) => ({
      status: 200,
      data: "<h1>Hotel Wi-Fi</h1>",
      config,
    });
    const api = createApiClient({
      services: { ...services, server: { adapter } },
      stores,
    });

    await expect(api.sendMail(MAIL)).rejects.toMatchObject({
      status: null,
      code: "network_error",
    });
  });
});

describe("session token", () => {
  it("is not sent to a public route", async () => {
    const { services, stores } = await startApp();
    const server = createFakeApi();
    const api = createApiClient({ services: { ...services, server }, stores });

    await api.requestCode(TEST_LOGIN);

    expect(server.requests[0].token).toBeUndefined();
  });

  it("marks the account as revoked after a 401", async () => {
    const { api, phone, stores } = await startApp();
    phone.api.revokeTokens();

    await expect(api.sendMail(MAIL)).rejects.toMatchObject({ status: 401 });

    expect(stores.account.getState().isRevoked).toBe(true);
  });

  it("marks the account as revoked when a restored backup has no token", async () => {
    const { api, services, stores } = await startApp();
    await services.secureStorage.removeItem(SESSION_TOKEN_KEY);

    await expect(api.sendMail(MAIL)).rejects.toMatchObject({ status: 401 });

    expect(stores.account.getState().isRevoked).toBe(true);
  });

  it("keeps a new session when a 401 arrives for the previous one", async () => {
    const { account, api, phone, stores } = await startApp({ delayMs: 5000 });
    phone.api.revokeTokens();
    const getRejection = trackRejection(api.sendMail(MAIL));
    await jest.advanceTimersByTimeAsync(1000);
    phone.api.setSwitches({ delayMs: 0 });

    await api.requestCode(TEST_LOGIN);
    await account.signIn(TEST_LOGIN);
    await jest.advanceTimersByTimeAsync(4000);

    expect(getRejection().status).toBe(401);
    expect(stores.account.getState().isRevoked).toBe(false);
  });
});
