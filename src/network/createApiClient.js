import { create as createAxios } from "axios";
import axiosRetry, { isSafeRequestError } from "axios-retry";

import { convertAxiosError, createApiError } from "./apiError";
import { SESSION_TOKEN_KEY } from "./sessionTokenKey";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const REQUEST_TIMEOUT_MS = 8_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const READ_RETRY_COUNT = 2;
const READ_RETRY_DELAY_MS = 500;

function createHttpClient({ baseUrl, adapter }) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  // Retries share the request's timeout. Writes are retried by the delivery queue.
  axiosRetry(httpClient, {
    retries: READ_RETRY_COUNT,
    retryDelay: () => READ_RETRY_DELAY_MS,
    retryCondition: (error) =>
      isSafeRequestError(error) && error.response?.status !== 429,
  });
  return httpClient;
}

/**
 * Creates the client of the Wayflare server. Each call resolves to the response
 * body or rejects with an `ApiError`. A 401 marks the account as revoked.
 */
export function createApiClient({ services, stores }) {
  const httpClient = createHttpClient(services.server);
  const readToken = () => services.secureStorage.getItem(SESSION_TOKEN_KEY);

  async function sendRequest({ token, headers, ...config }) {
    const { status, data } = await httpClient
      .request({
        ...config,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
      })
      .catch((error) => Promise.reject(convertAxiosError(error)));
    // A proxy or captive portal can respond 200 with HTML, which must not count as success.
    if (status !== 204 && typeof data !== "object") {
      throw createApiError(`The ${status} response body is not JSON.`, {
        status: null,
        code: "network_error",
      });
    }
    return data;
  }

  async function markRevoked(rejectedToken) {
    // A late 401 for an earlier session must not end the current one.
    const isCurrentToken = (await readToken()) === rejectedToken;
    if (isCurrentToken && stores.account.getState().email !== null) {
      stores.account.setState({ isRevoked: true });
    }
  }

  async function sendAuthenticatedRequest(config) {
    const token = await readToken();
    try {
      if (!token) {
        throw createApiError("No session token is stored.", {
          status: 401,
          code: "not_authenticated",
        });
      }
      return await sendRequest({ ...config, token });
    } catch (error) {
      if (error.status === 401) await markRevoked(token);
      throw error;
    }
  }

  return {
    /** @param {Schemas["CodeRequest"]} request */
    requestCode: ({ email, language }) =>
      sendRequest({
        method: "post",
        url: "/auth/code",
        data: { email, language },
      }),

    /** @type {(request: Schemas["VerifyRequest"]) => Promise<Schemas["Session"]>} */
    verifyCode: ({ email, code }) =>
      sendRequest({
        method: "post",
        url: "/auth/verify",
        data: { email, code },
      }),

    /** @type {() => Promise<Schemas["Session"]>} */
    refreshSession: () =>
      sendAuthenticatedRequest({ method: "post", url: "/auth/refresh" }),

    /** Takes the token, because the caller has already removed it from storage. */
    revokeSession: (token) =>
      sendRequest({ method: "post", url: "/auth/logout", token }),

    deleteAccount: () =>
      sendAuthenticatedRequest({ method: "delete", url: "/account" }),

    /** @type {(mail: Schemas["MailRequest"] & { id: string }) => Promise<Schemas["AcceptedMail"]>} */
    sendMail: ({ id, alertId, to, subject, body, sendAt, language }) =>
      sendAuthenticatedRequest({
        method: "post",
        url: "/mail",
        headers: { "Idempotency-Key": id },
        data: { alertId, to, subject, body, sendAt, language },
      }),

    /**
     * @param {Omit<Schemas["PhotoMailRequest"], "image"> & { id: string, fileName: string }} mail
     * @returns {Promise<Schemas["AcceptedMail"]>}
     */
    async sendPhotoMail({ id, fileName, to, subject, body, language }) {
      const data = new FormData();
      data.append("image", await services.photos.createUploadPart(fileName));
      to.forEach((address) => data.append("to", address));
      data.append("subject", subject);
      data.append("body", body);
      data.append("language", language);
      return sendAuthenticatedRequest({
        method: "post",
        url: "/mail/photo",
        headers: { "Idempotency-Key": id },
        timeout: UPLOAD_TIMEOUT_MS,
        data,
      });
    },

    /** @type {(id: string) => Promise<Schemas["MailStatus"]>} */
    getMail: (id) =>
      sendAuthenticatedRequest({ method: "get", url: `/mail/${id}` }),

    /** @type {(id: string) => Promise<Schemas["MailStatus"]>} */
    cancelMail: (id) =>
      sendAuthenticatedRequest({ method: "delete", url: `/mail/${id}` }),

    /** @type {() => Promise<Schemas["IpLocation"]>} */
    getIpLocation: () => sendRequest({ method: "get", url: "/geo/ip" }),
  };
}
