import { parseEmailAddress } from "./parseEmailAddress";

describe("parseEmailAddress", () => {
  it.each([
    ["maya@example.com", "maya@example.com"],
    ["  Maya@Example.COM\n", "maya@example.com"],
    ["Maya Lee <Maya@example.com>", "maya@example.com"],
    ["maya@example.com;", "maya@example.com"],
    ["o’neil@example.com", "o'neil@example.com"],
    ["mailto:maya@example.com", "maya@example.com"],
    ["\u202amaya@example.com\u202c", "maya@example.com"],
    ["ｍａｙａ＠ｅｘａｍｐｌｅ．ｃｏｍ", "maya@example.com"],
    ["o'neil+sos@mail.example.co.uk", "o'neil+sos@mail.example.co.uk"],
    ["maya@müller.example", "maya@müller.example"],
    ["maya@example.xn--p1ai", "maya@example.xn--p1ai"],
  ])("normalizes %j", (text, expected) => {
    expect(parseEmailAddress(text)).toBe(expected);
  });

  it.each([
    "",
    "maya",
    "maya@",
    "@example.com",
    "maya@example",
    "maya@example.c",
    "maya@example.com.",
    "maya@example..com",
    "maya@example-.com",
    "maya@-example.com",
    "maya@exa_mple.com",
    "maya@example.123",
    "maya@\u{20000}.com",
    ".maya@example.com",
    "ma..ya@example.com",
    "ma ya@example.com",
    "rené@example.com",
    "maya@example.com, sam@example.com",
    "sam@example.com, Maya <maya@example.com>",
    "maya@example.com\nBcc: sam",
    `maya@${"a".repeat(64)}.com`,
    `${"a".repeat(243)}@example.com`,
  ])("rejects %j", (text) => {
    expect(parseEmailAddress(text)).toBeNull();
  });
});
