import {
  EMERGENCY_SERVICES,
  getCountry,
  getCountryName,
} from "~/countries/countries";
import { reduceToGsm } from "~/delivery/smsText";
import { formatZonedTime, getAgeMinutes } from "~/i18n/formatTime";
import { createMapLink } from "~/location/mapLink";

const TEST_PREFIX = "TEST –";

// Each `t` below is fixed to the content's language and the "message" namespace.

export const joinLines = (lines) => lines.filter(Boolean).join("\n");

export const addTestPrefix = (text, { testMode }) =>
  testMode ? `${TEST_PREFIX} ${text}` : text;

/** The user's own words: the message, and a check-in's note. */
export function composeUserText({ text, note }, t) {
  return joinLines([text, note && t("note", { note })]);
}

export function markIfApproximate(line, fix, t) {
  return fix.source === "ip" ? `${line}, ${t("approximate")}` : line;
}

export function composeLocationLine({ includeLocation, fix }, nowMs, t) {
  if (!includeLocation) return null;
  if (!fix) return t("locationUnavailable");
  const line = t("location", {
    link: createMapLink(fix),
    minutes: getAgeMinutes(fix.takenAt, nowMs),
  });
  return markIfApproximate(line, fix, t);
}

/** "Alex, France, 10 Jan 21:47 UTC+1, battery 68%". The app's own words stay in GSM-7. */
export function composeSenderLine(
  { userName, countryCode, batteryPercent, language },
  time,
  t,
) {
  return [
    userName,
    countryCode && reduceToGsm(getCountryName(countryCode, language)),
    reduceToGsm(formatZonedTime(time, language)),
    Number.isInteger(batteryPercent) &&
      t("battery", { percent: batteryPercent }),
  ]
    .filter(Boolean)
    .join(", ");
}

export function composeEmergencyNumbers({ countryCode, language }, t) {
  const country = getCountry(countryCode);
  const services = EMERGENCY_SERVICES.filter((service) => country?.[service]);
  if (services.length === 0) return null;
  return joinLines([
    t("emergencyNumbers", { country: getCountryName(countryCode, language) }),
    ...services.map((service) =>
      t(`service.${service}`, { number: country[service] }),
    ),
  ]);
}
