import { safeParse } from "valibot";

import { createRecipientFormSchema } from "./recipientSchema";

const parseAddresses = (addresses, recipients = ["sam@example.com"]) =>
  safeParse(createRecipientFormSchema(recipients), { addresses });

it.each([
  [" Noor@Example.COM ", ["noor@example.com"]],
  ["noor@example.com, jo@example.com;", ["noor@example.com", "jo@example.com"]],
  ["noor@example.com，NOOR@example.com", ["noor@example.com"]],
  ["sam@example.com, noor@example.com", ["noor@example.com"]],
])("appends the new addresses in %j", (text, expected) => {
  expect(parseAddresses(text).output.addresses).toEqual([
    "sam@example.com",
    ...expected,
  ]);
});

it.each([
  ["", "invalid"],
  ["noor@example", "invalid"],
  ["noor haddad@example.com", "invalid"],
  ["noor@example.com, jo", "invalid"],
  ["SAM@example.com", "duplicate"],
])("refuses %j as %s", (text, expected) => {
  expect(parseAddresses(text).issues[0].message).toBe(
    `recipients.errors.${expected}`,
  );
});

it("refuses the 51st recipient", () => {
  const recipients = Array.from(
    { length: 50 },
    (_, index) => `user${index}@example.com`,
  );

  expect(parseAddresses("noor@example.com", recipients).issues[0].message).toBe(
    "recipients.errors.tooMany",
  );
});
