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

// split-sms searches its table for every character, so only the distinct ones are checked.
function isGsmText(text) {
  return (
    split([...new Set(text)].join(""), { summary: true }).characterSet === GSM
  );
}

function replaceTypography(text) {
  return TYPOGRAPHIC_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

// One character outside GSM-7 more than doubles the parts, so typographic punctuation
// is replaced when that makes the whole text GSM-7.
function chooseEncoding(text) {
  const plainText = replaceTypography(text);
  return isGsmText(plainText)
    ? { sentText: plainText, characterset: GSM }
    : { sentText: text, characterset: UNICODE };
}

/** Returns the text as it is sent, and its part count. */
export function prepareSms(text) {
  const { sentText, characterset } = chooseEncoding(text);
  return {
    text: sentText,
    partCount: split(sentText, { summary: true, characterset }).parts.length,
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
  const { sentText, characterset } = chooseEncoding(text);
  const parts = split(sentText, { characterset }).parts.map(
    (part) => part.content,
  );
  const partsPerChunk = MAX_MESSAGE_PART_COUNT - 1;
  return Array.from(
    { length: Math.ceil(parts.length / partsPerChunk) },
    (_, chunkIndex) =>
      parts
        .slice(chunkIndex * partsPerChunk, (chunkIndex + 1) * partsPerChunk)
        .join(""),
  );
}
