import { AxiosError } from "axios";

import { createErrorResponse, createFakeRoutes } from "./apiRoutes.js";

export { TEST_LOGIN } from "./apiRoutes.js";

const DEFAULT_SWITCHES = {
  /**
   * "normal"; "offline": the connection fails; "unavailable": 503; "hang": the
   * request never arrives; "acceptThenHang": it is processed but not answered.
   */
  mode: "normal",
  delayMs: 0,
  isCodeExpired: false,
  isRateLimited: false,
  isQuotaExceeded: false,
  /** Accepted mail stays queued until `releaseMails()`. */
  isMailHeld: false,
  /** The body of GET /geo/ip, or null for 404. */
  ipLocation: null,
};

const waitForDuration = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

function parseBody(data) {
  if (typeof data === "string") return JSON.parse(data);
  if (!data) return undefined;
  const [image, subject, body, language] = [
    "image",
    "subject",
    "body",
    "language",
  ].map((name) => data.getAll(name)[0]);
  return { image, to: data.getAll("to"), subject, body, language };
}

function parseRequest({ method, url, headers, data }) {
  const mailId = url.match(/^\/mail\/(?!photo$)(.+)$/)?.[1];
  return {
    route: `${method.toUpperCase()} ${mailId ? "/mail/{id}" : url}`,
    mailId,
    token: headers.get("Authorization")?.replace("Bearer ", ""),
    idempotencyKey: headers.get("Idempotency-Key"),
    body: parseBody(data),
    receivedAtMs: Date.now(),
  };
}

function settleResponse(config, { status, data = "" }) {
  const response = { status, data, headers: {}, config };
  if (config.validateStatus(status)) return response;
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, "ERR_BAD_RESPONSE", config, null, response);
}

/**
 * An in-memory server behind an axios adapter. `isOnline` is a sync or async
 * function. `requests` lists every attempt, with its `response` if it had one.
 */
export function createFakeApi({ isOnline = () => true } = {}) {
  let switches = DEFAULT_SWITCHES;
  const getSwitches = () => switches;
  const { handleRequest, ...controls } = createFakeRoutes(getSwitches);
  const requests = [];

  async function adapter(config) {
    const { mode, delayMs } = switches;
    const request = parseRequest(config);
    requests.push(request);
    if (mode === "offline" || !(await isOnline())) {
      throw new AxiosError("Network Error", "ERR_NETWORK", config);
    }
    if (mode === "acceptThenHang") handleRequest(request);
    if (
      ["hang", "acceptThenHang"].includes(mode) ||
      delayMs >= config.timeout
    ) {
      await waitForDuration(config.timeout);
      const message = `timeout of ${config.timeout}ms exceeded`;
      throw new AxiosError(message, "ETIMEDOUT", config);
    }
    if (delayMs > 0) await waitForDuration(delayMs);
    request.response =
      mode === "unavailable"
        ? createErrorResponse(503, "database_unavailable")
        : handleRequest(request);
    return settleResponse(config, request.response);
  }

  return {
    ...controls,
    adapter,
    requests,
    getSwitches,
    setSwitches(changes) {
      switches = { ...switches, ...changes };
    },
  };
}
