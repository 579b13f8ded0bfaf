import { getCountry } from "~/countries/countries";

// Regions, by Wikidata id, that country-coder assigns to no country or to one whose
// name or numbers would mislead. The numbers of the country given here connect there.
const REGION_COUNTRY_CODES = {
  Q7835: "UA", // Crimea: 101, 102 and 103 also connect on Russian networks.
  Q23681: "CY", // Northern Cyprus: 112 connects on both sides of the buffer zone.
  Q9143535: "CY", // Akrotiri, a British base area served by Cypriot networks.
  Q9206745: "CY", // Dhekelia, likewise.
};

/** Returns the code of the country or territory at a position, or null on the open sea. */
export function countryFromFix({ lat, lon }) {
  // Required here because indexing the boundaries would delay start-up.
  const { featuresContaining } = require("@rapideditor/country-coder");

  // Features are ordered smallest first, so Hong Kong precedes China.
  return (
    featuresContaining([lon, lat])
      .map(
        ({ properties }) =>
          REGION_COUNTRY_CODES[properties.wikidata] ?? properties.iso1A2,
      )
      .find(getCountry) ?? null
  );
}
