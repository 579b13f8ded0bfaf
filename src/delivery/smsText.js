import { getCharCount, isGsmChar } from "@trt2/gsm-charset-utils";

/** The largest single message. It leaves room in the budget for a location update. */
export const MAX_MESSAGE_PART_COUNT = 25;
// The remaining part is for the prefix of a numbered message.
const CHUNK_PART_COUNT = MAX_MESSAGE_PART_COUNT - 1;

const TYPOGRAPHIC_REPLACEMENTS = [
  [/[\u2018\u2019\u201a\u2032]/g, "'"],
  [/[\u201c\u201d\u201e\u00ab\u00bb]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/\u2026/g, "..."],
  [/[\t\u00a0\u2009\u202f]/g, " "],
];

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
  const plainCounts = getCharCount(plainText);
  return plainCounts.encoding === "GSM"
    ? { sentText: plainText, ...plainCounts }
    : { sentText: text, ...getCharCount(text) };
}

/** Returns the text as it is sent, and its part count. */
export function prepareSms(text) {
  const { sentText, msgCount } = chooseEncoding(text);
  return { text: sentText, partCount: msgCount };
}

/** Removes the accents that GSM-7 lacks, and any other character outside it. */
export function reduceToGsm(text) {
  return [...replaceTypography(text)]
    .map((character) =>
      isGsmChar(character) ? character : character.normalize("NFD")[0],
    )
    .filter(isGsmChar)
    .join("")
    .trim();
}

/** Returns a start of `text` that has at most `maxLength` code units and `CHUNK_PART_COUNT` parts. */
function takeChunk(text, maxLength) {
  const splitsSurrogatePair = text.codePointAt(maxLength - 1) > 0xffff;
  const chunk = text.slice(0, splitsSurrogatePair ? maxLength - 1 : maxLength);
  const { msgCount } = chooseEncoding(chunk);
  // Characters such as "€" and "…" take several units of a part.
  return msgCount <= CHUNK_PART_COUNT
    ? chunk
    : takeChunk(text, Math.floor((chunk.length * CHUNK_PART_COUNT) / msgCount));
}

/** Splits `text` into messages that each fit `MAX_MESSAGE_PART_COUNT` parts with a short prefix. */
export function splitIntoChunks(text) {
  const { sentText, charsPerSegment } = chooseEncoding(text);
  const chunks = [];
  let remainingText = sentText;
  while (remainingText) {
    const chunk = takeChunk(remainingText, CHUNK_PART_COUNT * charsPerSegment);
    chunks.push(chunk);
    remainingText = remainingText.slice(chunk.length);
  }
  return chunks;
}
