import { parseIncomingAlert } from "./parseIncomingAlert";

const parseAlert = (fields) =>
  parseIncomingAlert({ senderPhone: null, text: "", ...fields }, "#SOSSIREN#");

it("removes the keyword from the body", () => {
  expect(parseAlert({ text: "I need help.\n#SOSSIREN#" }).body).toBe(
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
  ["See https://example.com/map", null],
  ["location unavailable", null],
])("reads the map link of %j", (text, expectedLink) => {
  expect(parseAlert({ text }).mapLink).toBe(expectedLink);
});

it.each([
  ["+33639980001", "+33639980001"],
  ["06 39 98 00 01", "06 39 98 00 01"],
  ["MyBank", null],
  ["*21*0639980001#", null],
  [null, null],
])(
  "gives the sender %j the callback number %j",
  (senderPhone, expectedPhone) => {
    expect(parseAlert({ senderPhone }).callbackPhone).toBe(expectedPhone);
  },
);
