import {
  EMERGENCY_SERVICES,
  getCountries,
  getCountry,
  getCountryName,
} from "./countries";

describe("the bundled countries", () => {
  it("has one record for each ISO 3166-1 code and Kosovo", () => {
    expect(new Set(getCountries().map(({ code }) => code)).size).toBe(250);
  });

  it.each([
    ["AT", "133", "122", "144"],
    ["BR", "190", "193", "192"],
    ["FR", "17", "18", "15"],
    ["JP", "110", "119", "119"],
    ["AU", "000", "000", "000"],
    ["NA", "10111", "10111", "10111"],
    ["CG", "117", "118", null],
  ])("has the numbers of %s", (code, police, fire, ambulance) => {
    expect(getCountry(code)).toMatchObject({ police, fire, ambulance });
  });

  it.each(EMERGENCY_SERVICES)("has only dialable %s numbers", (service) => {
    const invalidNumbers = getCountries()
      .flatMap((country) => [country[service], ...country.alternates[service]])
      .filter((number) => number !== null)
      .filter(
        (number) => typeof number !== "string" || !/^\d{2,5}$/.test(number),
      );

    expect(invalidNumbers).toEqual([]);
  });

  it.each(EMERGENCY_SERVICES)("confirms no missing %s number", (service) => {
    const invalidCountries = getCountries().filter(
      (country) => country[service] === null && country.isConfirmed[service],
    );

    expect(invalidCountries).toEqual([]);
  });
});

describe("getCountryName", () => {
  it.each([
    ["DE", "en", "Germany"],
    ["DE", "fr", "Allemagne"],
    ["ZZ", "en", null],
    [null, "en", null],
  ])("names %s in %s", (code, language, expectedName) => {
    expect(getCountryName(code, language)).toBe(expectedName);
  });
});
