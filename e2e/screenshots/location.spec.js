import { POSITIONS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const HOUR_MS = 3_600_000;

const createCachedLocation = () => ({
  fix: {
    ...POSITIONS.lyon,
    countryCode: "FR",
    takenAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
  },
});

const expectMap = (page) =>
  expect(page.locator(".town-label span").first()).toBeVisible();

/** Changes the phone's state while the app is in the background. */
async function changeSystemSettings(app, changes) {
  await app.setPhoneState({ ...changes, isForeground: false });
  await app.setPhoneState({ isForeground: true });
}

test("map", async ({ app, page, t, capture }) => {
  const positions = {
    tokyo: POSITIONS.tokyo,
    nairobi: { lat: -1.28638, lon: 36.81722 },
    fiji: { lat: -16.8, lon: -179.98 },
    tromso: { lat: 69.6492, lon: 18.95532 },
    ocean: POSITIONS.atlantic,
  };
  await app.open({ route: "Location" });
  await expectMap(page);
  await capture("location-lyon");

  for (const [name, position] of Object.entries(positions)) {
    await app.setPhoneState({ position: { ...POSITIONS.lyon, ...position } });
    await page.getByRole("button", { name: t("location:refresh") }).click();
    await expect(page.getByText(position.lat.toFixed(5))).toBeVisible();
    await capture(`location-${name}`);
  }
});

test("cached location", async ({ app, page, capture }) => {
  await app.open({
    route: "Location",
    position: null,
    location: createCachedLocation(),
  });
  await expectMap(page);
  await capture("location-old");

  await app.setPhoneState({ isOnline: false });
  await capture("location-offline");

  await changeSystemSettings(app, { isLocationServiceEnabled: false });
  await capture("location-cached-off");
});

test("approximate location", async ({ app, page, capture }) => {
  await page.clock.setFixedTime("2027-01-10T20:47:00Z");
  const ipLocation = {
    lat: 48.85,
    lon: 2.35,
    accuracyM: 50_000,
    countryCode: "FR",
    utcOffsetMinutes: 60,
  };
  await app.open({
    route: "Location",
    position: null,
    apiSwitches: { ipLocation },
  });
  await expectMap(page);
  await capture("location-approximate");
});

test("approximate location without an accuracy", async ({
  app,
  page,
  capture,
}) => {
  const ipLocation = {
    lat: 46,
    lon: 2,
    accuracyM: null,
    countryCode: "FR",
    utcOffsetMinutes: null,
  };
  await app.open({
    route: "Location",
    permissions: { location: "denied" },
    apiSwitches: { ipLocation },
  });
  await expectMap(page);
  await capture("location-unknown-accuracy");
});

test("no location", async ({ app, page, t, capture }) => {
  async function captureState(name) {
    await expect(
      page.getByRole("heading", { name: t(`location:${name}.title`) }),
    ).toBeVisible();
    await capture(`location-${name}`);
  }
  await page.clock.install();
  await app.open({ route: "Location", position: null });
  await captureState("searching");

  await page.clock.fastForward("01:00");
  await captureState("notFound");

  await changeSystemSettings(app, { isLocationServiceEnabled: false });
  await captureState("serviceOff");

  await changeSystemSettings(app, { permissions: { location: "denied" } });
  await captureState("notAllowed");

  await changeSystemSettings(app, { permissions: { location: "blocked" } });
  await captureState("blocked");
});
