import { prepareSms, reduceToGsm, splitIntoChunks } from "./smsText";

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
});

it("reduceToGsm keeps the accents of GSM-7 and removes the others", () => {
  expect(reduceToGsm("Côte d’Ivoire, São Tomé 東京")).toBe(
    "Cote d'Ivoire, Sao Tomé",
  );
});

describe("splitIntoChunks", () => {
  const text = `${"я".repeat(66)}😀`.repeat(60);

  it("loses no character", () => {
    expect(splitIntoChunks(text).join("")).toBe(text);
  });

  it("keeps an emoji on a part boundary whole", () => {
    expect(splitIntoChunks(text).map((chunk) => chunk.isWellFormed())).toEqual([
      true,
      true,
      true,
    ]);
  });
});
