import { createI18n } from "~/i18n/createI18n";

import { formatDueTime, formatDuration, formatTimeLeft } from "./formatTimer";

const i18n = createI18n("en");

it.each([
  [0, "1 min"],
  [60_001, "2 min"],
  [3_599_000, "1 h"],
  [5_400_000, "1 h 30 min"],
])("formats a duration of %i ms as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs, i18n.t)).toBe(expectedText);
});

it.each([
  [-2000, "0:00"],
  [244_001, "4:05"],
  [3_845_000, "1:04:05"],
])("formats %i ms left as %s", (durationMs, expectedText) => {
  expect(formatTimeLeft(durationMs)).toBe(expectedText);
});

it.each([
  ["2027-01-10T23:59+01:00", "23:59"],
  ["2027-01-11T00:05+01:00", "00:05 tomorrow"],
  ["2027-01-09T22:00+01:00", "9 Jan 2027, 22:00"],
])("formats the due time %s as %s", (time, expectedText) => {
  const nowMs = Date.parse("2027-01-10T23:30+01:00");

  expect(formatDueTime(Date.parse(time), nowMs, i18n)).toBe(expectedText);
});
