import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

const getTextField = (page) =>
  page.getByRole("textbox", { name: "Your emergency message" });

test("warns about a 2,000-character message, and sends all of it in a test alert", async ({
  app,
  page,
}) => {
  const text = "0123456789".repeat(200);
  await app.open({ route: "Message", contacts: [CONTACTS.smsOnly] });

  await getTextField(page).fill(text);
  await expect(page.getByText(/It goes out as 14 texts/)).toBeVisible();
  await page.getByRole("button", { name: "Send a test alert" }).click();
  await page.getByRole("button", { name: "Send the test" }).click();

  await expect
    .poll(async () => (await app.getPhoneState()).sentTexts, {
      timeout: 20_000,
    })
    .toMatchObject([{ text: expect.stringContaining(text), partCount: 14 }]);
});

test("keeps what is typed after 20,000 characters across a restart", async ({
  app,
  page,
}) => {
  const text = "Help me!! ".repeat(2000);
  await app.open({ route: "Message" });
  await getTextField(page).fill(text);
  await getTextField(page).pressSequentially("Room 12");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();

  await app.restart();
  await app.navigate("Message");

  await expect(getTextField(page)).toHaveValue(`${text}Room 12`);
});
