import { parseSignInCode } from "./signInSchemas";

it.each([
  ["012345", "012345"],
  [" 123 456\n", "123456"],
  ["123-456", "123456"],
  ["Your code: 123456.", "123456"],
  ["１２３４５６", "123456"],
  ["١٢٣٤٥٦", "١٢٣٤٥٦"],
  ["12345", null],
  ["1234567", null],
  ["", null],
])("parses %j as %j", (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});
