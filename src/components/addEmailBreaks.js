const ZERO_WIDTH_SPACE = "\u200b";
// The characters that fit a list row's line on a 360 dp phone, at the default text size.
const LINE_LENGTH = 26;

/**
 * Lets a line break before the "@" or a dot of each email address in `text` that may not fit a
 * line at `fontScale`. Text layout would otherwise break it at an arbitrary character.
 */
export function addEmailBreaks(text, fontScale) {
  // Every Text calls this at each render, and few hold an address.
  if (!text.includes("@")) return text;
  const isTooLong = ({ length }) => length > LINE_LENGTH / fontScale;
  const splitAtDots = (part) => (isTooLong(part) ? part.split(/(?=\.)/) : part);
  return text.replace(/\S+/g, (word) =>
    word.includes("@") && isTooLong(word)
      ? word.split(/(?=@)/).flatMap(splitAtDots).join(ZERO_WIDTH_SPACE)
      : word,
  );
}
