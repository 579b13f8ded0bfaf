import { getNameLengthError, normalizeName } from "./personName";

describe("normalizeName", () => {
  it.each([
    ["extra whitespace", " Maya \u00a0 Lee\n", "Maya Lee"],
    ["bidi marks", "\u202aMaya\u202c\u200e", "Maya"],
    ["a combining accent", "Le\u0301a", "L\u00e9a"],
    ["a joined emoji", "Mum 👩\u200d👧", "Mum 👩\u200d👧"],
  ])("handles %s", (_, text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe("getNameLengthError", () => {
  it("counts a supplementary character once", () => {
    expect(getNameLengthError("𠮷".repeat(60), (key) => key)).toBeNull();
  });
});
