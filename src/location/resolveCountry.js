import { getCountry } from "~/countries/countries";

import { isFreshFix, selectUsableFix } from "./selectUsableFix";

const RELIABLE_FIX_MAX_AGE_MS = 60 * 60_000;

/**
 * @typedef {object} ResolvedCountry
 * @property {string} code
 * @property {"chosen" | "fix" | "network" | "ip" | "sim"} source
 * @property {boolean} isGuess True when the source can name a country that the user has left.
 * @property {string | null} takenAt The time of the fix, for the sources "fix" and "ip".
 */

function createCandidate(
  code,
  source,
  { isGuess = false, takenAt = null } = {},
) {
  return getCountry(code) ? { code, source, isGuess, takenAt } : null;
}

/**
 * Returns the first available of: fresh fix, mobile network, older fix, IP address, SIM.
 * While roaming, the last two name the home country, and an old fix may predate a flight.
 *
 * @returns {ResolvedCountry | null}
 */
export function detectCountry({ location, device, nowMs }) {
  const { fix } = location;
  const fixCountry = createCandidate(fix?.countryCode, "fix", {
    isGuess: nowMs - Date.parse(fix?.takenAt) > RELIABLE_FIX_MAX_AGE_MS,
    takenAt: fix?.takenAt,
  });
  const ipFix = selectUsableFix({
    location: { ...location, fix: null },
    device,
    nowMs,
  });

  return (
    (isFreshFix(fix, nowMs) ? fixCountry : null) ??
    createCandidate(device.networkCountryCode, "network") ??
    fixCountry ??
    createCandidate(ipFix?.countryCode, "ip", {
      isGuess: true,
      takenAt: ipFix?.takenAt,
    }) ??
    createCandidate(device.simCountryCode, "sim", { isGuess: true })
  );
}

/** Whether the detected country has changed since the user chose `location.chosenCountry`. */
export function isChosenCountryExpired({ location, device, nowMs }) {
  // Until the device status is loaded, a missing network country would look like a change.
  if (!location.chosenCountry || !device.isLoaded) return false;

  const detected = detectCountry({ location, device, nowMs });
  // Falling back to the SIM or an old fix, as in airplane mode, is no evidence of travel.
  if (!detected || (detected.isGuess && detected.source !== "ip")) return false;
  return detected.code !== location.chosenCountry.detectedCode;
}

/**
 * Returns the country whose emergency numbers apply: the chosen one, else the detected one.
 *
 * @returns {ResolvedCountry | null}
 */
export function resolveCountry(state) {
  const chosenCode = isChosenCountryExpired(state)
    ? null
    : state.location.chosenCountry?.code;
  return createCandidate(chosenCode, "chosen") ?? detectCountry(state);
}
