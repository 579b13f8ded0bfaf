const FRESH_FIX_MAX_AGE_MS = 10 * 60_000;
const TRAVEL_MIN_AGE_MS = 60 * 60_000;
const MAX_UTC_OFFSET_DIFFERENCE_MINUTES = 60;

const getAgeMs = (fix, nowMs) => nowMs - Date.parse(fix.takenAt);

function contradictsNetwork(fix, { networkCountryCode }) {
  return Boolean(
    networkCountryCode &&
    fix.countryCode &&
    fix.countryCode !== networkCountryCode,
  );
}

/**
 * Tells whether `fix` comes from the device and is at most 10 minutes old.
 * One dated far in the future predates a change of the clock, so its age is unknown.
 */
export function isFreshFix(fix, nowMs) {
  return (
    Boolean(fix) &&
    fix.source !== "ip" &&
    Math.abs(getAgeMs(fix, nowMs)) <= FRESH_FIX_MAX_AGE_MS
  );
}

/** Tells whether `fix` is over 1 h old and in another country than the mobile network's. */
export function isOldFixFromOtherCountry(fix, device, nowMs) {
  return (
    getAgeMs(fix, nowMs) > TRAVEL_MIN_AGE_MS && contradictsNetwork(fix, device)
  );
}

// Roaming data exits in the SIM's home country, which the network or the clock then contradicts.
function isUsableIpFix(ipFix, device, nowMs) {
  if (getAgeMs(ipFix, nowMs) > TRAVEL_MIN_AGE_MS) return false;
  if (ipFix.utcOffsetMinutes === null)
    return ipFix.countryCode === device.networkCountryCode;
  const phoneOffsetMinutes = -new Date(nowMs).getTimezoneOffset();
  const differenceMinutes = Math.abs(
    ipFix.utcOffsetMinutes - phoneOffsetMinutes,
  );
  return (
    !contradictsNetwork(ipFix, device) &&
    differenceMinutes <= MAX_UTC_OFFSET_DIFFERENCE_MINUTES
  );
}

/** Returns the fix that may be shown and sent, or null. `location` and `device` are store states. */
export function selectUsableFix({ location: { fix, ipFix }, device, nowMs }) {
  if (fix && !isOldFixFromOtherCountry(fix, device, nowMs)) return fix;
  if (ipFix && isUsableIpFix(ipFix, device, nowMs)) return ipFix;
  return null;
}
