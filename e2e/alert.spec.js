import { CONTACTS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

const contacts = [CONTACTS.smsOnly];

const getSentTexts = async (app) => (await app.getPhoneState()).sentTexts;

test("acceptance 1: SOS without contacts asks for one and sends nothing", async ({
  app,
  page,
}) => {
  await app.open();

  await app.pressButton("SOS");

  await expect(page.getByRole("dialog")).toContainText(
    "Add your first emergency contact",
  );
  expect(await app.getStoreState("outbox")).toEqual({ entries: {} });
  expect(await getSentTexts(app)).toEqual([]);
});

test("acceptance 3: Cancel at 3 s marks the alert cancelled and sends no SMS", async ({
  app,
  page,
}) => {
  const startedAtMs = Date.now();
  await page.clock.setFixedTime(startedAtMs);
  await app.open({ contacts });
  await app.holdSos();
  await page.clock.setFixedTime(startedAtMs + 2000);
  await expect(page.getByRole("timer")).toHaveText("3");

  await app.pressButton("Cancel");
  await page.clock.setFixedTime(startedAtMs + 20_000);

  await app.navigate("History");
  await expect(
    page.getByRole("heading", { name: "Alert history" }),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Alert cancelled, Nothing was sent" }),
  ).toBeVisible();
  expect((await app.getPhoneState()).smsAttempts).toEqual([]);
});

test("acceptance 5: a test alert has a map link and the age of the fix", async ({
  app,
  page,
}) => {
  await app.open({
    contacts,
    settings: { testModeUntilMs: Date.now() + 3_600_000 },
  });

  await app.holdSos();

  await expect(
    page.getByText("Test sent to your contact", { exact: true }),
  ).toBeVisible();
  const [{ text }] = await getSentTexts(app);
  expect(text).toMatch(
    /Last known location: https:\/\/maps\.google\.com\/\?q=45\.76404,4\.83566 \(\d+ min ago\)/,
  );
});

test("an iPhone shows a cancelled composer as failed, and sends on Retry", async ({
  app,
  page,
}) => {
  await app.open({
    platform: "ios",
    contacts,
    composerResult: "cancelled",
    settings: { countdownSec: 0 },
  });
  await app.holdSos();
  await expect(page.getByText("Text · cancelled in Messages")).toBeVisible();

  await app.setPhoneState({ composerResult: "sent" });
  await app.pressButton("Retry");

  await expect(page.getByText("Text · handed to Messages")).toBeVisible();
});

test("SOS and the three numbers need no scrolling at 360×640", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.open({ contacts, permissions: { sendSms: "denied" } });

  await expect(page.getByTestId("sos-button")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("emergency-numbers")).toBeInViewport({
    ratio: 1,
  });
});

test.describe("with text at 200%", () => {
  test.use({ fontScale: 2, viewport: { width: 360, height: 640 } });

  test("SOS needs no scrolling despite a warning", async ({ app, page }) => {
    await app.open({ contacts, permissions: { sendSms: "denied" } });

    await expect(page.getByTestId("readiness-banner")).toBeVisible();
    await expect(page.getByTestId("sos-button")).toBeInViewport({ ratio: 1 });
  });
});
