import { addEmailBreaks } from "./addEmailBreaks";

it.each([
  ["alex@example.com", 1, "alex@example.com"],
  ["alex@example.com", 2, "alex|@example.com"],
  ["alexandra.montgomery@example.com", 1, "alexandra.montgomery|@example.com"],
  ["alexandra.montgomery@example.com", 2, "alexandra|.montgomery|@example.com"],
  ["To sam@mail.example.org", 2, "To sam|@mail|.example|.org"],
  ["https://maps.google.com/?q=1.2", 2, "https://maps.google.com/?q=1.2"],
])("breaks %s at font scale %i as %s", (text, fontScale, expectedText) => {
  expect(addEmailBreaks(text, fontScale).replaceAll("\u200b", "|")).toBe(
    expectedText,
  );
});
