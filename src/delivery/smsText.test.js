import fc from "fast-check";
import { split } from "split-sms";

import { prepareSms, reduceToGsm, splitIntoChunks } from "./smsText";

// Runs of one-unit, two-unit and non-GSM characters, which move the part boundaries.
const mixedText = fc
  .array(
    fc.tuple(
      fc.constantFrom("a", "é", "€", "’", "…", "я", "😀"),
      fc.integer({ min: 1, max: 3000 }),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((runs) =>
    runs.map(([character, count]) => character.repeat(count)).join(""),
  );

const countPartsIndependently = (text) => split(text).parts.length;

describe("prepareSms", () => {
  it("replaces typographic punctuation when that makes the text GSM-7", () => {
    expect(prepareSms("TEST – don’t “wait”…").text).toBe(
      'TEST - don\'t "wait"...',
    );
  });

  it("leaves a text unchanged when it needs Unicode anyway", () => {
    expect(prepareSms("Помогите – срочно").text).toBe("Помогите – срочно");
  });

  it.each([
    ["a", 160, 1],
    ["a", 161, 2],
    ["€", 81, 2],
    ["я", 70, 1],
    ["я", 71, 2],
  ])(
    "counts %s repeated %i times as %i parts",
    (character, length, expectedCount) => {
      expect(prepareSms(character.repeat(length)).partCount).toBe(
        expectedCount,
      );
    },
  );

  it("counts the same parts as an independent implementation", () => {
    fc.assert(
      fc.property(mixedText, (input) => {
        const { text, partCount } = prepareSms(input);
        expect(partCount).toBe(countPartsIndependently(text));
      }),
    );
  });
});

it("reduceToGsm keeps the accents of GSM-7 and removes the others", () => {
  expect(reduceToGsm("Côte d’Ivoire, São Tomé 東京")).toBe(
    "Cote d'Ivoire, Sao Tomé",
  );
});

describe("splitIntoChunks", () => {
  const text = `${"я".repeat(66)}😀`.repeat(60);

  it("loses no character", () => {
    fc.assert(
      fc.property(mixedText, (input) => {
        expect(splitIntoChunks(input).join("")).toBe(prepareSms(input).text);
      }),
    );
  });

  it("keeps each prefixed chunk within 25 parts", () => {
    fc.assert(
      fc.property(mixedText, (input) => {
        const partCounts = splitIntoChunks(input).map((chunk) =>
          countPartsIndependently(prepareSms(`TEST – (10/12) ${chunk}`).text),
        );
        expect(Math.max(...partCounts)).toBeLessThanOrEqual(25);
      }),
    );
  });

  it("keeps an emoji on a part boundary whole", () => {
    expect(splitIntoChunks(text).map((chunk) => chunk.isWellFormed())).toEqual([
      true,
      true,
      true,
    ]);
  });
});
