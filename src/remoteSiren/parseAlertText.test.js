import { parseAlertText } from "./parseAlertText";

it("removes the keyword from the body, in any letter case", () => {
  expect(parseAlertText("I need help.\n#SosSiren#", "#SOSSIREN#").body).toBe(
    "I need help.",
  );
});

it.each([
  [
    "At https://maps.google.com/?q=-22.95192,-43.21049 (1 min ago)",
    "https://maps.google.com/?q=-22.95192,-43.21049",
  ],
  [
    "https://example.com/maps.google.com/?q=1.5,2.5&next=other",
    "https://maps.google.com/?q=1.50000,2.50000",
  ],
  [
    "Hotel https://maps.google.com/?q=1.5,2.5\nLast known location: https://maps.google.com/?q=3.5,4.5",
    "https://maps.google.com/?q=3.50000,4.50000",
  ],
  ["See https://example.com/map", null],
  ["location unavailable", null],
])("reads the map link of %j", (text, expectedLink) => {
  expect(parseAlertText(text, "#SOSSIREN#").mapLink).toBe(expectedLink);
});
