import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { formatClockTime, formatDateTime } from "~/i18n/formatTime";

export const MINUTE_MS = 60_000;

/** Returns "45 min", "2 h" or "1 h 30 min", rounded up to the minute. */
export function formatDuration(durationMs, t) {
  const minuteCount = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t("checkIn:duration.minutes", { minutes });
  if (minutes === 0) return t("checkIn:duration.hours", { hours });
  return t("checkIn:duration.hoursAndMinutes", { hours, minutes });
}

/** Returns "4:05" or "1:04:05", rounded up to the second. */
export function formatTimeLeft(durationMs) {
  const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const padDigits = (value) => String(value).padStart(2, "0");
  const leadingParts = hours > 0 ? [hours, padDigits(minutes)] : [minutes];
  return [...leadingParts, padDigits(secondCount % 60)].join(":");
}

/** Returns "21:47" today, "21:47 tomorrow", or the date and time on any other day. */
export function formatDueTime(timeMs, nowMs, i18n) {
  const time = formatClockTime(timeMs, i18n.language);
  const dayCount = differenceInCalendarDays(timeMs, nowMs);
  if (dayCount === 0) return time;
  if (dayCount === 1) return i18n.t("checkIn:tomorrow", { time });
  return formatDateTime(timeMs, i18n.language);
}
