import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";

const LOCALES = { en: enGB, fr };
const MINUTE_MS = 60_000;

// Every `time` is an ISO string or epoch milliseconds, shown in the phone's time zone.
function formatWithPattern(time, pattern, language) {
  return format(new Date(time), pattern, { locale: LOCALES[language] });
}

export function formatClockTime(time, language) {
  return formatWithPattern(time, "HH:mm", language);
}

export function formatDate(time, language) {
  return formatWithPattern(time, "d MMM yyyy", language);
}

export function formatDateTime(time, language) {
  return formatWithPattern(time, "d MMM yyyy, HH:mm", language);
}

/** Returns "10 Jan 21:47 UTC+1", for a reader in any time zone. */
export function formatZonedTime(time, language) {
  return formatWithPattern(time, "d MMM HH:mm O", language).replace(
    "GMT",
    "UTC",
  );
}

export function getAgeMinutes(time, nowMs) {
  return Math.max(
    0,
    Math.floor((nowMs - new Date(time).getTime()) / MINUTE_MS),
  );
}

export function formatAge(time, nowMs, t) {
  const minuteCount = getAgeMinutes(time, nowMs);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t("time:justNow");
  if (hourCount < 1) return t("time:minutesAgo", { count: minuteCount });
  if (hourCount < 24) return t("time:hoursAgo", { count: hourCount });
  return t("time:daysAgo", { count: Math.floor(hourCount / 24) });
}
