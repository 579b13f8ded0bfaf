import { CONTACTS, createContact } from "../dev/sampleData";
import { createSteps } from "./support/createSteps";
import { expect, test } from "./support/fixtures";

async function openSignedIn({ app, inbox, page, t }, otherContacts = []) {
  const recipient = inbox.createAddress();
  await app.open({
    backend: "real",
    route: "SignIn",
    contacts: [
      createContact({ name: "Noor", email: recipient }),
      ...otherContacts,
    ],
    settings: { countdownSec: 0 },
  });
  const email = await createSteps({ page, t }).signIn(inbox);
  return { email, recipient };
}

async function getAlertDelivery(app, channel) {
  const { entries } = await app.getStoreState("outbox");
  return Object.values(entries)[0].deliveries.find(
    (delivery) => delivery.kind === "alert" && delivery.channel === channel,
  );
}

test("signs in with the emailed code and renews the session after a restart", async ({
  app,
  inbox,
  page,
  t,
}) => {
  const { email } = await openSignedIn({ app, inbox, page, t });
  const renewal = page.waitForResponse("**/auth/refresh");

  await app.restart();
  await app.navigate("Account");

  expect((await renewal).status()).toBe(200);
  await expect(page.getByText(email)).toBeVisible();
});

test("explains a code that the server refuses", async ({
  app,
  inbox,
  page,
  t,
}) => {
  const steps = createSteps({ page, t });
  const email = inbox.createAddress();
  await app.open({ backend: "real", route: "SignIn" });
  await steps.requestCode(email);
  const { text } = await inbox.waitForEmail({ to: email });

  await steps.enterCode(text.startsWith("000000") ? "111111" : "000000");

  await expect(page.getByText(t("account:errors.wrongCode"))).toBeVisible();
});

test("deletes the account, after which its token is refused", async ({
  app,
  inbox,
  page,
  request,
  t,
}) => {
  const { getButton } = createSteps({ page, t });
  await openSignedIn({ app, inbox, page, t });
  await app.navigate("Account");
  const deletion = page.waitForRequest("**/account");

  await getButton("account:deleteAccount.action").click();
  await page
    .getByTestId("confirm-dialog")
    .getByRole("button", { name: t("account:deleteAccount.action") })
    .click();

  await expect(page.getByText(t("account:signedOut.title"))).toBeVisible();
  expect((await request.fetch(await deletion)).status()).toBe(401);
});

test("acceptance 6: an offline email is queued, then sent on reconnection", async ({
  app,
  inbox,
  page,
  t,
}) => {
  const { recipient } = await openSignedIn({ app, inbox, page, t });
  const getStatus = (state) =>
    page.getByText(t(`alert:delivery.status.${state}`), { exact: true });
  await app.setPhoneState({ isOnline: false });

  await app.holdSos();
  await expect(getStatus("queued")).toBeVisible();
  expect(await inbox.getEmails(recipient)).toEqual([]);
  await app.setPhoneState({ isOnline: true });

  await expect(getStatus("sent")).toBeVisible();
  const { text } = await inbox.waitForEmail({ to: recipient });
  expect(text).toContain("https://maps.google.com/?q=45.76404,4.83566");
});

test("a request that times out after the server accepted it yields one mail", async ({
  app,
  inbox,
  page,
  t,
}) => {
  const { recipient } = await openSignedIn({ app, inbox, page, t });
  // The server receives the first request, and its response is never passed on.
  await page.route("**/mail", (route) => route.fetch(), { times: 1 });
  await app.holdSos();
  await inbox.waitForEmail({ to: recipient });
  await expect
    .poll(() => getAlertDelivery(app, "email"))
    .toMatchObject({ state: "queued", attempts: 1 });

  // Reconnection makes the retry due at once.
  await app.setPhoneState({ isOnline: false });
  await expect
    .poll(() => getAlertDelivery(app, "email"))
    .toMatchObject({ error: "offline" });
  await app.setPhoneState({ isOnline: true });

  await expect
    .poll(() => getAlertDelivery(app, "email"))
    .toMatchObject({ state: "sent", attempts: 2, isConfirmed: true });
  expect(await inbox.getEmails(recipient)).toHaveLength(1);
});

test("an SMS leaves while the email request hangs", async ({
  app,
  inbox,
  page,
  t,
}) => {
  await openSignedIn({ app, inbox, page, t }, [CONTACTS.smsOnly]);
  await page.route(/\/(mail|geo\/ip)$/, () => {});

  await app.holdSos();

  await expect
    .poll(() => getAlertDelivery(app, "sms"))
    .toMatchObject({ state: "sent" });
  expect(await getAlertDelivery(app, "email")).toMatchObject({
    state: "sending",
    attempts: 0,
  });
});
