import { parse } from "valibot";

import { createTestRuntime } from "../../dev/testing/createTestRuntime";
import { createSirenInstructions } from "./createSirenInstructions";
import { sirenKeywordSchema } from "./sirenKeyword";

beforeEach(() => jest.useFakeTimers());

describe.each(["en", "fr"])("in %s", (language) => {
  async function createText(keyword) {
    const { i18n } = await createTestRuntime();
    return createSirenInstructions({
      keyword,
      t: i18n.getFixedT(language, "contacts"),
    });
  }

  it.each(["#SOSSIREN#", "#WAKEMAYA#"])(
    "does not contain the keyword %s",
    async (keyword) => {
      const text = await createText(keyword);

      expect(text).toContain("Wayflare");
      expect(text.toUpperCase()).not.toContain(keyword);
    },
  );

  it("spells a custom keyword so that it can be pasted into the keyword field", async () => {
    const text = await createText("#WAKEMAYA#");

    expect(parse(sirenKeywordSchema, text.slice(text.indexOf("#")))).toBe(
      "#WAKEMAYA#",
    );
  });
});
