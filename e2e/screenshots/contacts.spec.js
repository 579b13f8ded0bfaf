import {
  CONTACTS,
  createContact,
  PHONE_BOOK_ENTRIES,
} from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const LONG_CONTACT = createContact({
  name: "Maria de los Ángeles Fernández-Villaverde y Rodríguez",
  phone: "+442079460123",
  email: "maria.de.los.angeles.fernandez.villaverde@mail.example.org",
  sirenTrigger: true,
});

const pressButton = (page, name) => page.getByRole("button", { name }).click();

test("contact list", async ({ app, page, t, capture }) => {
  await app.open({
    route: "Contacts",
    contacts: [CONTACTS.withSiren, CONTACTS.smsAndEmail, CONTACTS.smsOnly],
  });
  await capture("contacts-list");

  await app.setStoreState("contacts", {
    contacts: [LONG_CONTACT, CONTACTS.smsOnly],
  });
  await pressButton(page, /^Camille Martin/);
  await pressButton(page, t("contacts:form.delete"));
  await expect(page.getByTestId("contact-form-screen")).toBeHidden();
  await capture("contacts-long-name-undo");

  const contacts = Array.from({ length: 50 }, (_, index) =>
    createContact({
      name: `Guide ${index + 1}`,
      email: `guide${index + 1}@example.com`,
    }),
  );
  await app.setStoreState("contacts", { contacts });
  await expect(
    page.getByText(t("contacts:errors.full", { max: 50 })),
  ).toBeVisible();
  await capture("contacts-full");
});

test("phone-book import", async ({ app, page, t, capture }) => {
  await app.open({
    route: "Contacts",
    permissions: { contacts: "undetermined" },
    permissionAnswer: "denied",
    phoneBookEntry: PHONE_BOOK_ENTRIES.severalNumbers,
  });
  await capture("contacts-empty");

  await pressButton(page, t("contacts:phoneBook.choose"));
  await capture("contacts-permission-denied");

  await pressButton(page, t("common:allow"));
  await expect(
    page.getByText(t("contacts:phoneBook.blocked.title")),
  ).toBeVisible();
  await capture("contacts-permission-blocked");

  await app.setPhoneState({ permissions: { contacts: "granted" } });
  await pressButton(page, t("contacts:phoneBook.choose"));
  await capture("contacts-import-choice");

  await pressButton(page, t("common:continue"));
  await capture("contact-form-imported");
});

test("contact form", async ({ app, page, t, capture }) => {
  await app.open({ route: "ContactForm" });
  await capture("contact-form-new");

  await pressButton(page, t("contacts:form.save"));
  await expect(page.getByText(t("contacts:errors.nameRequired"))).toBeVisible();
  await capture("contact-form-errors");

  await pressButton(page, t("contacts:form.country", { country: "France" }));
  await capture("contact-form-country");
});

test("contact form with the siren", async ({ app, page, t, capture }) => {
  await app.open({
    route: "ContactForm",
    params: { contactId: CONTACTS.withSiren.id },
    contacts: [CONTACTS.withSiren],
  });
  const shareButton = page.getByRole("button", {
    name: t("contacts:form.shareInstructions"),
  });
  await expect(shareButton).toBeVisible();
  await shareButton.scrollIntoViewIfNeeded();
  await capture("contact-form-siren");
});
