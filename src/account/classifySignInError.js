/**
 * Maps a failed sign-in request to a form error. `field` is "root" unless the
 * user can correct a field; `message` is a key in the `account` namespace.
 */
export function classifySignInError({ status, code, field }) {
  if (code === "expired_code") {
    return { field: "code", message: "errors.expiredCode" };
  }
  if (code === "invalid_code" || field === "code") {
    return { field: "code", message: "errors.wrongCode" };
  }
  if (field === "email") return { field, message: "errors.invalidEmail" };
  return {
    field: "root",
    message: status === 429 ? "errors.rateLimited" : "errors.unavailable",
  };
}
