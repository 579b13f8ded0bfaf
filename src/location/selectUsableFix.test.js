import { selectUsableFix } from "./selectUsableFix";

const NOW = "2027-01-10T20:47:00.000Z";

it.each([
  ["FR", true],
  ["JP", false],
  [null, false],
])(
  "on the network of %s, a French IP location without a UTC offset is usable: %s",
  (networkCountryCode, isUsable) => {
    const ipFix = {
      lat: 46,
      lon: 2,
      source: "ip",
      countryCode: "FR",
      utcOffsetMinutes: null,
      takenAt: NOW,
    };
    const fix = selectUsableFix({
      location: { fix: null, ipFix },
      device: { networkCountryCode },
      nowMs: Date.parse(NOW),
    });
    expect(fix !== null).toBe(isUsable);
  },
);
