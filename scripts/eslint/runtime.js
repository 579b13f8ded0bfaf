// Node and Chromium provide all of this, so neither Jest nor the preview would notice its use.

const BROWSER_GLOBALS = [
  "alert",
  "Audio",
  "confirm",
  "crypto",
  "document",
  "event",
  "history",
  "Image",
  "indexedDB",
  "localStorage",
  "location",
  "name",
  "navigator",
  "open",
  "screen",
  "sessionStorage",
  "status",
  "Text",
  "window",
];

const INTL_MEMBERS_ABSENT_FROM_HERMES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

const STAND_IN_MESSAGE = "Pass a stand-in service from dev/ instead.";

module.exports = {
  restrictedGlobals: [
    ...BROWSER_GLOBALS.map((name) => ({
      name,
      message: "A phone has no browser globals.",
    })),
    { name: "__DEV__", message: STAND_IN_MESSAGE },
  ],
  restrictedProperties: [
    ...INTL_MEMBERS_ABSENT_FROM_HERMES.map((property) => ({
      object: "Intl",
      property,
      message: "Hermes does not implement it.",
    })),
    { property: "toSorted", message: "Hermes does not implement it." },
  ],
  restrictedSyntax: [
    {
      selector:
        "BinaryExpression[left.property.name=/^(EXPO_)?OS$/][right.value='web']",
      message: STAND_IN_MESSAGE,
    },
  ],
};
