import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

for (const platform of ["android", "ios"]) {
  test(`the notification's action starts the countdown on ${platform}`, async ({
    app,
    page,
  }) => {
    await app.open({ platform, contacts: [CONTACTS.smsOnly] });
    await expect
      .poll(app.getPhoneState)
      .toMatchObject({ sosNotification: { actionLabel: "Send SOS" } });

    await app.callPhone("tapSosAction");

    await expect(
      page.getByRole("heading", { name: "Sending SOS" }),
    ).toBeVisible();
  });
}

test("the power button is set up, practised, and then starts a countdown", async ({
  app,
  page,
}) => {
  await app.open({ route: "Settings", contacts: [CONTACTS.smsOnly] });
  await page.getByRole("switch", { name: "Power button" }).click();
  await page.getByRole("radio", { name: "Yes, it is off" }).click();
  await page.getByRole("button", { name: "Turn on" }).click();
  await page.getByRole("button", { name: "Practise" }).click();
  await expect(page.getByText("Press the power button 5 times")).toBeVisible();

  await app.callPhone("pressPowerButton");
  await expect(page.getByText("That would send an SOS")).toBeVisible();
  expect((await app.getStoreState("outbox")).entries).toEqual({});

  await app.restart();
  await expect
    .poll(app.getPhoneState)
    .toMatchObject({ isPowerButtonRunning: true });
  await app.callPhone("pressPowerButton");
  await expect(
    page.getByRole("heading", { name: "Sending SOS" }),
  ).toBeVisible();
});

test("Home says when the system has stopped the power button service", async ({
  app,
  page,
}) => {
  await app.open({
    contacts: [CONTACTS.smsOnly],
    settings: { triggers: { button: true, notification: true, power: true } },
  });

  await app.setPhoneState({
    isForeground: false,
    isPowerButtonRunning: false,
    isPowerButtonStartRefused: true,
  });
  await app.setPhoneState({ isForeground: true });

  await expect(page.getByText("Power button SOS has stopped")).toBeVisible();
});
