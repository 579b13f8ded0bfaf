import { isChosenCountryExpired, resolveCountry } from "./resolveCountry";

// The tests run in Europe/Paris, at UTC+1 on this date.
const NOW_MS = Date.parse("2027-01-10T12:00:00Z");

const createFix = (countryCode, ageMinutes) => ({
  source: "gps",
  countryCode,
  takenAt: new Date(NOW_MS - ageMinutes * 60_000).toISOString(),
});

const createIpFix = (countryCode, utcOffsetMinutes = 60) => ({
  ...createFix(countryCode, 0),
  source: "ip",
  utcOffsetMinutes,
});

function createState({
  network = null,
  sim = null,
  isLoaded = true,
  ...location
}) {
  return {
    location: { fix: null, ipFix: null, chosenCountry: null, ...location },
    device: { networkCountryCode: network, simCountryCode: sim, isLoaded },
    nowMs: NOW_MS,
  };
}

describe("resolveCountry", () => {
  it.each([
    [
      "a fresh fix over the network",
      { fix: createFix("FR", 10), network: "CH" },
      { code: "FR", source: "fix", isGuess: false },
    ],
    [
      "the network over an older fix",
      { fix: createFix("FR", 11), network: "CH" },
      { code: "CH", source: "network", isGuess: false },
    ],
    [
      "an older fix over the IP address",
      { fix: createFix("FR", 30), ipFix: createIpFix("DE") },
      { code: "FR", source: "fix", isGuess: false },
    ],
    [
      "the IP address over the SIM",
      { ipFix: createIpFix("DE"), sim: "GB" },
      { code: "DE", source: "ip", isGuess: true },
    ],
    [
      "the SIM over an IP address in another time zone",
      { ipFix: createIpFix("US", -300), sim: "GB" },
      { code: "GB", source: "sim", isGuess: true },
    ],
    [
      "the network over a fix on the open sea",
      { fix: createFix(null, 0), network: "PT" },
      { code: "PT", source: "network", isGuess: false },
    ],
    [
      "the SIM over a network code that is no country",
      { network: "ZZ", sim: "GB" },
      { code: "GB", source: "sim", isGuess: true },
    ],
    [
      "the chosen country over a fresh fix",
      {
        fix: createFix("FR", 0),
        chosenCountry: { code: "CH", detectedCode: "FR" },
      },
      { code: "CH", source: "chosen", isGuess: false },
    ],
    [
      "a newly detected country over the chosen one",
      { network: "IT", chosenCountry: { code: "CH", detectedCode: "FR" } },
      { code: "IT", source: "network", isGuess: false },
    ],
  ])("prefers %s", (name, sources, expectedCountry) => {
    expect(resolveCountry(createState(sources))).toMatchObject(expectedCountry);
  });

  it("marks a fix older than 1 h as a guess", () => {
    expect(resolveCountry(createState({ fix: createFix("GB", 61) }))).toEqual({
      code: "GB",
      source: "fix",
      isGuess: true,
      takenAt: "2027-01-10T10:59:00.000Z",
    });
  });

  it("returns null without any source", () => {
    expect(resolveCountry(createState({}))).toBeNull();
  });
});

describe("isChosenCountryExpired", () => {
  const chosenCountry = { code: "CH", detectedCode: "FR" };

  it.each([
    ["a fix in another country", { fix: createFix("IT", 0) }],
    ["a network in another country", { network: "IT" }],
    ["an IP address in another country", { ipFix: createIpFix("IT") }],
    ["arriving in the chosen country", { network: "CH" }],
  ])("is true after %s", (name, sources) => {
    expect(
      isChosenCountryExpired(createState({ chosenCountry, ...sources })),
    ).toBe(true);
  });

  it.each([
    ["the same country is detected", { network: "FR" }],
    ["nothing is detected", {}],
    ["only the SIM is left", { sim: "GB" }],
    ["only an old fix is left", { fix: createFix("GB", 600) }],
    [
      "the device status is loading",
      { fix: createFix("IT", 30), isLoaded: false },
    ],
  ])("is false while %s", (name, sources) => {
    expect(
      isChosenCountryExpired(createState({ chosenCountry, ...sources })),
    ).toBe(false);
  });
});
