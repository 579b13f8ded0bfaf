import { safeParse } from "valibot";

import { createContactSchema, createFormValues } from "./contactSchema";

const MAYA = {
  id: "maya",
  name: "Maya",
  phone: "+33612345678",
  email: "maya@example.com",
  viaSms: true,
  viaEmail: false,
  sirenTrigger: true,
};

function parseForm(values, { contacts = [], contactId } = {}) {
  const schema = createContactSchema({
    contacts,
    contactId,
    t: (key) => key.replace("contacts:errors.", ""),
  });
  return safeParse(schema, {
    ...createFormValues(undefined, "FR"),
    name: "Sam",
    ...values,
  });
}

function getErrors(result) {
  return Object.fromEntries(
    result.issues.map(({ path, message }) => [path[0].key, message]),
  );
}

describe("contact schema", () => {
  it("needs only a name and a number", () => {
    expect(
      parseForm({ name: " Sam  Lee ", phone: "06 98 76 54 32" }).output,
    ).toEqual({
      name: "Sam Lee",
      phone: "+33698765432",
      email: null,
      viaSms: true,
      viaEmail: false,
      sirenTrigger: false,
    });
  });

  it("accepts an email address alone", () => {
    expect(parseForm({ email: "Sam@Example.com" }).output).toMatchObject({
      phone: null,
      email: "sam@example.com",
      viaSms: false,
      viaEmail: true,
    });
  });

  it("clears sirenTrigger when SMS is off", () => {
    const values = {
      ...createFormValues(MAYA, "FR"),
      viaSms: false,
      viaEmail: true,
    };

    expect(parseForm(values).output.sirenTrigger).toBe(false);
  });

  it("accepts a name of 60 characters", () => {
    expect(
      parseForm({ name: "a".repeat(60), phone: "0698765432" }).success,
    ).toBe(true);
  });

  it.each([
    [{ name: " \u200e", phone: "0698765432" }, { name: "nameRequired" }],
    [{ name: "a".repeat(61), phone: "0698765432" }, { name: "nameTooLong" }],
    [{}, { phone: "destinationRequired" }],
    [{ phone: "112" }, { phone: "phoneTooShort" }],
    [{ phone: "0612345678 0698765432" }, { phone: "phoneTooLong" }],
    [{ phone: "06 12 34 56 78 (mobile)" }, { phone: "phoneCharacters" }],
    [{ phone: "+999 1234 5678", regionCode: null }, { phone: "phoneInvalid" }],
    [{ phone: "0698765432", regionCode: null }, { phone: "phoneNeedsCountry" }],
    [{ phone: "0698765432", email: "sam@" }, { email: "emailInvalid" }],
    [{ phone: "06 98", email: "sam@example.com" }, { phone: "phoneTooShort" }],
    [{ phone: "0698765432", viaSms: false }, { viaSms: "channelRequired" }],
  ])("rejects %j with %j", (values, expected) => {
    expect(getErrors(parseForm(values))).toEqual(expected);
  });

  it.each([
    [{ phone: "06.12.34.56.78" }, { phone: "duplicate.phone" }],
    [{ email: "MAYA@example.com" }, { email: "duplicate.email" }],
  ])("detects the duplicate %j", (values, expected) => {
    expect(getErrors(parseForm(values, { contacts: [MAYA] }))).toEqual(
      expected,
    );
  });

  it("returns an unchanged contact as it was stored, in any home region", () => {
    const result = parseForm(createFormValues(MAYA, "US"), {
      contacts: [MAYA],
      contactId: "maya",
    });

    expect({ id: "maya", ...result.output }).toEqual(MAYA);
  });

  describe("with 50 contacts", () => {
    const contacts = Array.from({ length: 50 }, (_, index) => ({
      id: `contact-${index}`,
      phone: null,
      email: `contact-${index}@example.com`,
    }));

    it("rejects a new contact", () => {
      expect(
        getErrors(parseForm({ phone: "0698765432" }, { contacts })),
      ).toEqual({ name: "full" });
    });

    it("accepts an edit", () => {
      expect(
        parseForm({ phone: "0698765432" }, { contacts, contactId: "contact-3" })
          .success,
      ).toBe(true);
    });
  });
});
