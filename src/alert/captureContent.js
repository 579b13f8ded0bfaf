import { resolveCountry } from "~/location/resolveCountry";
import { selectUsableFix } from "~/location/selectUsableFix";
import { DEFAULT_SIREN_KEYWORD } from "~/stores/schemas";

/**
 * What a message says, fixed when it is queued so that later edits do not change it.
 *
 * @typedef {object} Content
 * @property {string} language
 * @property {string} text
 * @property {string} note A check-in's note, or "".
 * @property {string} userName
 * @property {string} keyword
 * @property {boolean} includeLocation
 * @property {object | null} fix
 * @property {string | null} countryCode
 * @property {number | null} batteryPercent
 */

/** Removes the siren keywords from the user's text, so that only a contact's toggle adds one. */
function removeKeywords(text, keyword) {
  const alternatives = [keyword, DEFAULT_SIREN_KEYWORD].map((word) =>
    word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"),
  );
  const pattern = new RegExp(alternatives.join("|"), "gi");
  let result = text;
  // Removing one keyword can join the two halves of another.
  while (result.search(pattern) !== -1) result = result.replace(pattern, "");
  return result.trim();
}

/** Returns the current fix and battery level, as far as the settings allow them in a message. */
export function captureStatus(stores, nowMs) {
  const { includeLocation, includeBattery } = stores.settings.getState();
  const device = stores.device.getState();
  return {
    fix: includeLocation
      ? selectUsableFix({ location: stores.location.getState(), device, nowMs })
      : null,
    batteryPercent: includeBattery ? device.batteryPercent : null,
  };
}

/** @returns {Content} */
export function captureContent({
  stores,
  i18n,
  nowMs,
  isMissedCheckIn = false,
  note = "",
}) {
  const { messageText, userName, sirenKeyword, includeLocation } =
    stores.settings.getState();
  const country = resolveCountry({
    location: stores.location.getState(),
    device: stores.device.getState(),
    nowMs,
  });
  return {
    language: i18n.language,
    text: isMissedCheckIn
      ? i18n.t("message:missedCheckIn")
      : removeKeywords(messageText, sirenKeyword) ||
        i18n.t("message:defaultText"),
    note: removeKeywords(note, sirenKeyword),
    userName: removeKeywords(userName.replace(/\s+/g, " "), sirenKeyword),
    keyword: sirenKeyword,
    includeLocation,
    // A SIM or an old fix may name a country that the user has left, and so the wrong police.
    countryCode:
      includeLocation &&
      country &&
      (!country.isGuess || country.source === "ip")
        ? country.code
        : null,
    ...captureStatus(stores, nowMs),
  };
}
