// Above this rate Android holds texts until the user confirms, which a locked phone cannot do.
const BUDGET_PART_COUNT = 30;
// Android's 60 s, plus a margin for the write between recording a text and handing it over.
const BUDGET_PERIOD_MS = 61_000;

/** Drops the records that no longer count, including any from before the clock was set back. */
export function listRecentUsage(usage, nowMs) {
  return usage.filter(
    ({ atMs }) => atMs <= nowMs && nowMs - atMs <= BUDGET_PERIOD_MS,
  );
}

export function countRemainingParts(usage, nowMs) {
  return listRecentUsage(usage, nowMs).reduce(
    (count, { partCount }) => count - partCount,
    BUDGET_PART_COUNT,
  );
}

/** Returns the earliest time at which `partCount` more parts fit the budget. */
export function getBudgetTimeMs(usage, partCount, nowMs) {
  let remainingCount = countRemainingParts(usage, nowMs);
  let timeMs = nowMs;
  for (const record of listRecentUsage(usage, nowMs)) {
    if (remainingCount >= partCount) break;
    remainingCount += record.partCount;
    timeMs = record.atMs + BUDGET_PERIOD_MS + 1;
  }
  return timeMs;
}
