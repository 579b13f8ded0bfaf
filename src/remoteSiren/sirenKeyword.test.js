import { parse, safeParse } from "valibot";

import { sirenKeywordSchema } from "./sirenKeyword";

it.each([
  "#WAKEMAYA#",
  "  #wakeMaya# ",
  "# W A K E M A Y A #",
  "＃ＷＡＫＥＭＡＹＡ＃",
  "\u200e#WAKEMAYA#",
])("normalises %j", (text) => {
  expect(parse(sirenKeywordSchema, text)).toBe("#WAKEMAYA#");
});

it.each(["#SOSSIREN#", "#ABC123#", "#ABCDEFGHIJKLMNOPQR#"])(
  "accepts %s",
  (text) => {
    expect(parse(sirenKeywordSchema, text)).toBe(text);
  },
);

it.each([
  ["", "delimiters"],
  ["help", "delimiters"],
  ["emergency", "delimiters"],
  ["#holidays", "delimiters"],
  ["##########", "delimiters"],
  ["#HELLO#", "tooShort"],
  ["#ABCDEFGHIJKLMNOPQRS#", "tooLong"],
  ["#SIRÈNE#", "characters"],
  ["#WAKE🚨UP#", "characters"],
  ["#MAYA2027#", "digits"],
])("refuses %j with %s", (text, expectedCode) => {
  expect(safeParse(sirenKeywordSchema, text).issues[0].message).toBe(
    expectedCode,
  );
});
