import { GSM, split, UNICODE } from "split-sms";

/** The largest single message. It leaves room in the budget for a location update. */
export const MAX_MESSAGE_PART_COUNT = 25;

const TYPOGRAPHIC_REPLACEMENTS = [
  [/[\u2018\u2019\u201a\u2032]/g, "'"],
  [/[\u201c\u201d\u201e\u00ab\u00bb]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/\u2026/g, "..."],
  [/[\t\u00a0\u2009\u202f]/g, " "],
];

const isGsmText = (text) => split(text, { summary: true }).characterSet === GSM;

function replaceTypography(text) {
  return TYPOGRAPHIC_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Returns the text as it is sent, and its part count. One character outside GSM-7 more than
 * doubles the parts, so typographic punctuation is replaced when that makes the whole text GSM-7.
 */
export function prepareSms(text) {
  const plainText = replaceTypography(text);
  const plainResult = split(plainText, { summary: true });
  if (plainResult.characterSet === GSM)
    return { text: plainText, partCount: plainResult.parts.length };
  return {
    text,
    partCount: split(text, { summary: true, characterset: UNICODE }).parts
      .length,
  };
}

/** Removes the accents that GSM-7 lacks, and any other character outside it. */
export function reduceToGsm(text) {
  return [...replaceTypography(text)]
    .map((character) =>
      isGsmText(character) ? character : character.normalize("NFD")[0],
    )
    .filter(isGsmText)
    .join("")
    .trim();
}

/** Splits `text` into messages that each fit `MAX_MESSAGE_PART_COUNT` parts with a short prefix. */
export function splitIntoChunks(text) {
  const { text: preparedText, partCount } = prepareSms(text);
  const partsPerChunk = MAX_MESSAGE_PART_COUNT - 1;
  if (partCount <= partsPerChunk) return [preparedText];
  const parts = split(preparedText).parts.map((part) => part.content);
  return Array.from(
    { length: Math.ceil(parts.length / partsPerChunk) },
    (_, chunkIndex) =>
      parts
        .slice(chunkIndex * partsPerChunk, (chunkIndex + 1) * partsPerChunk)
        .join(""),
  );
}
