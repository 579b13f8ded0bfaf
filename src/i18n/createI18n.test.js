import { RESOURCES, resolveLanguage } from "./createI18n";

/** Returns `[path, text]` for every string in a resource tree. */
function listTexts(node, path = "") {
  if (typeof node === "string") return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    listTexts(child, `${path}/${key}`),
  );
}

const listKeys = (language) =>
  listTexts(RESOURCES[language])
    .map(([path]) => path)
    .sort();

function mapPlaceholders(language) {
  // French uses the singular for 0 too, so only `count` may differ between the languages.
  const listPlaceholders = (text) =>
    [...new Set(text.match(/{{(?!count)\w+/g))].sort();
  return Object.fromEntries(
    listTexts(RESOURCES[language]).map(([path, text]) => [
      path,
      listPlaceholders(text),
    ]),
  );
}

it("has the same keys in English and French", () => {
  expect(listKeys("fr")).toEqual(listKeys("en"));
});

it("has the same placeholders in English and French", () => {
  expect(mapPlaceholders("fr")).toEqual(mapPlaceholders("en"));
});

it.each([
  ["system", ["de", "fr", "en"], "fr"],
  ["system", ["de"], "en"],
  ["en", ["fr"], "en"],
])(
  "resolves the setting %s on a phone in %j to %s",
  (setting, languageCodes, expectedLanguage) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));
    expect(resolveLanguage(setting, locales)).toBe(expectedLanguage);
  },
);
