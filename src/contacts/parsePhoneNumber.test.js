import { parsePhoneNumber } from "./parsePhoneNumber";

describe("parsePhoneNumber", () => {
  it.each([
    ["trunk 0", "020 7946 0958", "GB", "+442079460958"],
    ["trunk 0, dots", "06.12.34.56.78", "FR", "+33612345678"],
    ["parentheses", "(202) 555-0143", "US", "+12025550143"],
    ["leading 1", "1-202-555-0143", "US", "+12025550143"],
    ["00 prefix", "0044 20 7946 0958", "FR", "+442079460958"],
    [
      "(0) after the country code",
      "+44 (0)20 7946 0958",
      "US",
      "+442079460958",
    ],
    [
      "non-breaking spaces",
      "+33\u00a06\u00a012\u00a034\u00a056\u00a078",
      "FR",
      "+33612345678",
    ],
    [
      "bidi embedding, non-breaking hyphen",
      "\u202a+1 (202) 555\u20110143\u202c",
      "GB",
      "+12025550143",
    ],
    [
      "Arabic-Indic digits",
      "\u0660\u0661\u0660\u0660\u0661\u0662\u0663\u0664\u0665\u0666\u0667",
      "EG",
      "+201001234567",
    ],
    [
      "full-width digits and plus",
      "\uff0b\uff18\uff11\u3000\uff19\uff10\uff0d\uff11\uff12\uff13\uff14\uff0d\uff15\uff16\uff17\uff18",
      "US",
      "+819012345678",
    ],
    ["tel: prefix", "tel:+1-202-555-0143", "GB", "+12025550143"],
    ["extension", "+1 202 555 0143 ext. 12", "US", "+12025550143"],
    ["Italian leading zero", "02 1234 5678", "IT", "+390212345678"],
    ["Argentina 9", "+54 9 11 2345-6789", "US", "+5491123456789"],
    ["Mexico current", "+52 222 123 4567", "US", "+522221234567"],
    [
      "narrow spaces",
      "06\u202f12\u202f34\u202f56\u202f78",
      "FR",
      "+33612345678",
    ],
    ["Devanagari digits", "९८७६५ ४३२१०", "IN", "+919876543210"],
    [
      "a country code in parentheses",
      "(+33) 6 12 34 56 78",
      "US",
      "+33612345678",
    ],
    [
      "a trunk 0 after the country code",
      "+33 06 12 34 56 78",
      "US",
      "+33612345678",
    ],
    ["a country code without +", "33 6 12 34 56 78", "FR", "+33612345678"],
    ["both + and 00", "+0033 6 12 34 56 78", "US", "+33612345678"],
    ["a tab and a line break", "06\t12 34\n56 78", "FR", "+33612345678"],
    ["a French label", "Tél. : 06 12 34 56 78", "FR", "+33612345678"],
    ["a trailing comma", "06 12 34 56 78,", "FR", "+33612345678"],
    ["surrounding whitespace", "  06 12 34 56 78\n", "FR", "+33612345678"],
    [
      "international format, no region",
      "+33 6 12 34 56 78",
      null,
      "+33612345678",
    ],
    [
      "a region without a numbering plan",
      "+33 6 12 34 56 78",
      "AQ",
      "+33612345678",
    ],
  ])("accepts %s", (_, text, regionCode, expected) => {
    expect(parsePhoneNumber(text, regionCode)).toBe(expected);
  });

  it.each([
    ["00 prefix in a 011 region", "0044 20 7946 0958", "US"],
    ["short code", "112", "FR"],
    ["short code", "911", "US"],
    ["Mexico obsolete 1", "+52 1 222 123 4567", "US"],
    ["national format, no region", "020 7946 0958", null],
    ["empty text", "", "FR"],
    ["a missing digit", "06 12 34 56 7", "FR"],
    ["a letter in place of a digit", "06 12 34 56 7O", "FR"],
    ["two numbers", "06 12 34 56 78 / 06 98 76 54 32", "FR"],
    ["10,000 digits", "1".repeat(10000), "US"],
  ])("rejects %s", (_, text, regionCode) => {
    expect(parsePhoneNumber(text, regionCode)).toBeNull();
  });
});
