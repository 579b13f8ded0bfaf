import { DEFAULT_SIREN_KEYWORD } from "~/stores/schemas";

/**
 * Returns the set-up text that the user shares with a contact. `t` may have any namespace.
 *
 * The text never contains `keyword` verbatim, which would sound the siren on a phone that is
 * already set up. A custom keyword is spaced out; the keyword field removes the spaces.
 */
export function createSirenInstructions({ keyword, t }) {
  const keywordStep =
    keyword === DEFAULT_SIREN_KEYWORD
      ? t("sound:instructions.defaultKeyword")
      : t("sound:instructions.customKeyword", {
          spacedKeyword: [...keyword].join(" "),
        });
  return `${t("sound:instructions.steps")}\n${keywordStep}`;
}
