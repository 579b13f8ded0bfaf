import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

const getButton = (page, name) => page.getByRole("button", { name });
const getField = (page, name) => page.getByRole("textbox", { name });

test("blocks saving a contact without a phone number and an email address", async ({
  app,
  page,
}) => {
  await app.open({ route: "Contacts" });
  await getButton(page, "Enter details").click();
  await getField(page, "Name").fill("Maya");

  await getButton(page, "Save contact").click();

  await expect(
    page.getByText("Enter a phone number or an email address."),
  ).toBeVisible();
  expect(await app.getStoreState("contacts")).toEqual({ contacts: [] });
});

test("texts a newly added contact when SOS is held", async ({ app, page }) => {
  await app.open({ route: "Contacts" });
  await getButton(page, "Enter details").click();
  await getField(page, "Name").fill("Maya");
  await getField(page, "Phone number").fill("06 39 98 00 09");
  await getButton(page, "Save contact").click();
  await expect(page.getByTestId("contact-form-screen")).toBeHidden();
  await getButton(page, "Back").click();

  await app.holdSos();

  await expect
    .poll(async () => (await app.getPhoneState()).sentTexts, {
      timeout: 20_000,
    })
    .toMatchObject([
      {
        phone: "+33639980009",
        text: expect.stringContaining(
          "https://maps.google.com/?q=45.76404,4.83566",
        ),
      },
    ]);
});

test("restores a deleted contact with Undo", async ({ app, page }) => {
  await app.open({ route: "Contacts", contacts: [CONTACTS.smsOnly] });
  await getButton(page, /^Camille Martin/).click();
  await getButton(page, "Delete contact").click();
  await expect(page.getByTestId("contact-form-screen")).toBeHidden();

  await getButton(page, "Undo").click();

  await expect(getButton(page, /^Camille Martin/)).toBeVisible();
});
