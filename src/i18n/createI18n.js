import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "./en";
import { fr } from "./fr";

export const RESOURCES = { en, fr };

/** Returns the language for the `language` setting: the first supported device language, or English. */
export function resolveLanguage(languageSetting, locales) {
  if (languageSetting !== "system") return languageSetting;
  return (
    locales.find((locale) => locale.languageCode in RESOURCES)?.languageCode ??
    "en"
  );
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
