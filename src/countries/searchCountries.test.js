import { getCountries } from "./countries";
import { searchCountries } from "./searchCountries";

const searchCodes = (query, language) =>
  searchCountries(query, language).map(({ code }) => code);

describe("searchCountries", () => {
  it.each([
    ["jap", "JP"],
    ["JAPAN ", "JP"],
    ["ｊａｐａｎ", "JP"],
    ["\u200fjapan", "JP"],
    ["japon", "JP"],
    ["日本", "JP"],
    ["한국", "KR"],
    ["Deutschland", "DE"],
    ["россия", "RU"],
    ["cote d'ivoire", "CI"],
    ["ivory coast", "CI"],
    ["turkey", "TR"],
    ["uk", "GB"],
    ["U.K.", "GB"],
    ["us", "US"],
    ["usa", "US"],
    ["etats unis", "US"],
    ["holland", "NL"],
    ["nz", "NZ"],
    ["zealand", "NZ"],
    ["korea south", "KR"],
    ["s korea", "KR"],
    ["saint lucia", "LC"],
    ["st lucia", "LC"],
    ["st", "BL"],
    ["trinidad and tobago", "TT"],
    ["guinea", "GN"],
    ["niger", "NE"],
    ["bali", "ID"],
    ["uk?", "GB"],
    ["the uk", "GB"],
    ["the netherlands", "NL"],
    ["le japon", "JP"],
    ["Kingdom of Spain", "ES"],
    ["Islamic Republic of Iran", "IR"],
    ["People's Republic of China", "CN"],
  ])("puts the country named %j first", (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it.each([
    ["swizerland", "CH"],
    ["phillipines", "PH"],
    ["columbia", "CO"],
    ["morroco", "MA"],
    ["tailand", "TH"],
    ["germny", "DE"],
    ["jpan", "JP"],
    ["itlay", "IT"],
    ["united arab emirats", "AE"],
    ["newzealand", "NZ"],
    ["the phillipines", "PH"],
    ["chnia", "CN"],
    ["inida", "IN"],
    ["lybia", "LY"],
  ])("matches the misspelling %j", (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it.each([
    ["en", "name"],
    ["fr", "frenchName"],
  ])("puts every country first for its name in %s", (language, nameKey) => {
    const misrankedCountries = getCountries().filter(
      (country) => searchCountries(country[nameKey], language)[0] !== country,
    );

    expect(misrankedCountries).toEqual([]);
  });

  it("lists no similar name beside an exact match", () => {
    expect(searchCodes("iran")).toEqual(["IR"]);
  });

  it.each(["london", "tokyo"])(
    "lists no unrelated country for the city %j",
    (query) => {
      expect(searchCodes(query)).toEqual([]);
    },
  );

  it("prefers the displayed name to a translation", () => {
    expect(searchCodes("sui", "fr")[0]).toBe("CH");
    expect(searchCodes("al", "fr").slice(0, 3)).toEqual(["AL", "DZ", "DE"]);
  });

  it("lists every country alphabetically for a blank query", () => {
    const codes = searchCodes("  ");

    expect(codes).toHaveLength(250);
    expect(codes.slice(0, 3)).toEqual(["AF", "AX", "AL"]);
  });

  it.each(["zzzzzz", "qx", "[*", "japan".repeat(1000)])(
    "finds nothing for unmatched query %#",
    (query) => {
      expect(searchCodes(query)).toEqual([]);
    },
  );
});
