/** Logs the failure of an auxiliary operation that must not interrupt an alert. */
export function logError(error) {
  console.error(error);
}
