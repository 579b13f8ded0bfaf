import { formatAge } from "~/i18n/formatTime";

/** Returns the line that tells the user where a result of `resolveCountry` came from. */
export function describeCountrySource({ source, isGuess, takenAt }, nowMs, t) {
  const key = source === "fix" && isGuess ? "oldFix" : source;
  return t(`countries:source.${key}`, {
    age: takenAt && formatAge(takenAt, nowMs, t),
  });
}
