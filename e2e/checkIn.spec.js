import { randomUUID } from "node:crypto";

import { createContact } from "../dev/sampleData";
import { createSteps } from "./support/createSteps";
import { expect, test } from "./support/fixtures";

// The default timer of 30 min, and the 5 min after which its email goes.
const SEND_DELAY_MS = 35 * 60_000;
// Long enough to start the timer and check in before the server sends.
const SERVER_LEAD_MS = 20_000;
// Longer than the interval at which the server looks for due mail.
const MARKER_DELAY_MS = 5000;
const INBOX_TIMEOUT_MS = 60_000;

/**
 * Starts a timer with the page's clock set back, so that its email is due on the
 * server in `SERVER_LEAD_MS`. Returns the recipient and the accepted request.
 */
async function startTimer({ app, inbox, page, t }) {
  const { getButton, getField, signIn } = createSteps({ page, t });
  const recipient = inbox.createAddress();
  await page.clock.install({ time: Date.now() - SEND_DELAY_MS });
  await app.open({
    backend: "real",
    route: "SignIn",
    contacts: [createContact({ name: "Noor", email: recipient })],
    settings: { userName: "Alex" },
  });
  await signIn(inbox);
  await getButton("home:tools.checkIn").click();
  await getField("checkIn:note.label").fill("Taxi AB-123-CD");

  await page.clock.setSystemTime(Date.now() - SEND_DELAY_MS + SERVER_LEAD_MS);
  const responsePromise = page.waitForResponse("**/mail");
  await getButton("checkIn:start").click();
  const response = await responsePromise;
  expect(response.status()).toBe(202);
  await expect(
    page.getByText(t("checkIn:mail.scheduled.title", { time: "" })),
  ).toBeVisible();
  return { recipient, mailRequest: response.request() };
}

async function waitForScheduledEmail(inbox, to) {
  await expect
    .poll(() => inbox.getEmails(to), { timeout: INBOX_TIMEOUT_MS })
    .toHaveLength(1);
  return inbox.waitForEmail({ to });
}

test("the server mails a missed check-in after the app is closed", async ({
  app,
  inbox,
  page,
  t,
}) => {
  const { recipient } = await startTimer({ app, inbox, page, t });

  await page.close();
  expect(await inbox.getEmails(recipient)).toEqual([]);

  const { subject, text } = await waitForScheduledEmail(inbox, recipient);
  expect(subject).toContain("Alex missed a safety check-in");
  expect(text).toContain("My note: Taxi AB-123-CD");
  expect(text).toContain("https://maps.google.com/?q=45.76404,4.83566");
});

test("the server mails nothing after a check-in", async ({
  app,
  inbox,
  page,
  request,
  t,
}) => {
  const { recipient, mailRequest } = await startTimer({ app, inbox, page, t });
  const cancellation = page.waitForResponse(
    (response) => response.request().method() === "DELETE",
  );

  await createSteps({ page, t }).getButton("checkIn:complete").click();
  await cancellation;

  // A marker that is due later arrives only after the server has passed the cancelled mail's time.
  const mail = mailRequest.postDataJSON();
  const markerRecipient = inbox.createAddress();
  await request.post(mailRequest.url(), {
    headers: {
      Authorization: await mailRequest.headerValue("authorization"),
      "Idempotency-Key": randomUUID(),
    },
    data: {
      ...mail,
      to: [markerRecipient],
      sendAt: new Date(Date.parse(mail.sendAt) + MARKER_DELAY_MS).toISOString(),
    },
    failOnStatusCode: true,
  });
  await waitForScheduledEmail(inbox, markerRecipient);
  expect(await inbox.getEmails(recipient)).toEqual([]);
});
