/**
 * @typedef {Error & {
 *   status: number | null,
 *   code: string,
 *   field: string | null,
 * }} ApiError `status` is null when no response arrived. `code` is the server's
 * error code, or "timeout", "network_error" or "http_error" when it sent none.
 */

/** @returns {ApiError} */
export function createApiError(message, { status, code, field = null }) {
  return Object.assign(new Error(message), {
    name: "ApiError",
    status,
    code,
    field,
  });
}

/**
 * Converts a rejected axios request. The axios error is not kept as `cause`,
 * because it holds the session token and the message text.
 * @returns {ApiError}
 */
export function convertAxiosError({ message, code, response }) {
  if (!response) {
    return createApiError(message, {
      status: null,
      code: code === "ETIMEDOUT" ? "timeout" : "network_error",
    });
  }
  // A proxy's error page has no `error` object.
  const details = response.data?.error;
  return createApiError(details?.message ?? message, {
    status: response.status,
    code: details?.code ?? "http_error",
    field: details?.field,
  });
}
