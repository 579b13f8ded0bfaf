/** Tells whether a permission is missing on a platform that has it. */
export const isPermissionMissing = (status) =>
  status !== "granted" && status !== "unavailable";

export const isPermissionRefused = (status) =>
  status === "denied" || status === "blocked";
