import { countryFromFix } from "./countryFromFix";
import sample from "./geoNamesSample.json";

describe("countryFromFix", () => {
  it("agrees with GeoNames on at least 99% of the sample", () => {
    const mismatches = sample.places.filter(
      ([, lat, lon, code]) => countryFromFix({ lat, lon }) !== code,
    );

    expect(mismatches.length / sample.places.length).toBeLessThan(0.01);
  });

  it.each([
    ["Hong Kong", 22.28, 114.16, "HK"],
    ["San Juan", 18.47, -66.11, "PR"],
    ["Saint-Denis", -20.88, 55.45, "RE"],
    ["Gibraltar", 36.14, -5.35, "GI"],
    ["Pristina", 42.66, 21.16, "XK"],
    ["Tenerife", 28.46, -16.25, "ES"],
    ["Sark", 49.43, -2.36, "GG"],
    ["Longyearbyen", 78.22, 15.65, "SJ"],
  ])("gives the territory of %s", (name, lat, lon, expectedCode) => {
    expect(countryFromFix({ lat, lon })).toBe(expectedCode);
  });

  it.each([
    ["Simferopol", 44.95, 34.1, "UA"],
    ["Kyrenia", 35.34, 33.32, "CY"],
    ["Akrotiri", 34.6, 32.96, "CY"],
    ["Dhekelia", 34.99, 33.74, "CY"],
  ])(
    "gives a country whose numbers connect in %s",
    (name, lat, lon, expectedCode) => {
      expect(countryFromFix({ lat, lon })).toBe(expectedCode);
    },
  );

  it.each([
    ["2 km off Nice", 43.67, 7.26, "FR"],
    ["off Bondi Beach", -33.9, 151.3, "AU"],
    ["Taveuni, west of the antimeridian", -16.85, 179.95, "FJ"],
    ["Taveuni, east of the antimeridian", -16.8, -179.95, "FJ"],
  ])("covers the coast: %s", (name, lat, lon, expectedCode) => {
    expect(countryFromFix({ lat, lon })).toBe(expectedCode);
  });

  it("returns null on the open sea", () => {
    expect(countryFromFix({ lat: 30, lon: -45 })).toBeNull();
  });
});
