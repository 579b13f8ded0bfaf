import { CONTACTS, POSITIONS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const HOUR_MS = 3_600_000;
const NO_SOURCE = {
  permissions: { location: "denied" },
  hasSignal: false,
  simCount: 0,
};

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
async function changeInSettings(app, changes) {
  await app.setPhoneState({ ...changes, isForeground: false });
  await app.setPhoneState({ isForeground: true });
}

test("countries", async ({ app, page, t, capture }) => {
  await app.open({ route: "Countries", canDial: false });
  await expect(page.getByText(t("countries:badge.detected"))).toBeVisible();
  await capture("countries");

  await page.getByRole("searchbox").fill("south");
  await expect(page.getByTestId("country-ZA")).toBeVisible();
  await capture("countries-search");

  await page.getByRole("searchbox").fill("congo");
  await expect(page.getByTestId("country-CG")).toBeVisible();
  await capture("countries-missing-number");

  await page.getByRole("searchbox").fill("zzzz");
  await expect(page.getByText(t("countries:noMatch.message"))).toBeVisible();
  await capture("countries-no-match");

  await page.getByTestId("country-list").getByRole("button").click();
  await expect(page.getByText(t("countries:cannotDial.message"))).toBeVisible();
  await capture("countries-cannot-dial");
});

test("country detail", async ({ app, page, t, capture }) => {
  await app.open({ route: "CountryDetail", params: { code: "FR" } });
  const changeButton = page.getByRole("button", {
    name: t("countries:detail.changeCountry"),
  });
  await expect(changeButton).toBeVisible();
  await capture("country-current");

  await changeButton.click();
  await capture("country-picker");

  await page.getByRole("searchbox").fill("morocco");
  await page.getByRole("radio", { name: /^M/ }).click();
  await capture("country-chosen-unconfirmed");
});

test("country without numbers", async ({ app, page, t, capture }) => {
  await app.open({ route: "CountryDetail", params: { code: "TF" } });
  await expect(page.getByText(t("countries:missing.all"))).toBeVisible();
  await capture("country-no-numbers");
});

test("Home without a country, then with a guess", async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.open({ ...NO_SOURCE, contacts: [CONTACTS.smsOnly] });
  await expect(page.getByText(t("countries:unknown.title"))).toBeVisible();
  await capture("home-country-unknown");

  await changeInSettings(app, { simCount: 1, simCountryCode: "ZA" });
  await expect(page.getByText(t("countries:source.sim"))).toBeVisible();
  await capture("home-country-guess");
});

test("map", async ({ app, page, t, capture }) => {
  const places = {
    tokyo: POSITIONS.tokyo,
    nairobi: { lat: -1.28638, lon: 36.81722 },
    fiji: { lat: -16.8, lon: -179.98 },
    tromso: { lat: 69.6492, lon: 18.95532 },
    ocean: POSITIONS.atlantic,
  };
  await app.open({ route: "Location" });
  await expectMap(page);
  await capture("location-lyon");

  for (const [name, position] of Object.entries(places)) {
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

  await changeInSettings(app, { isLocationServiceEnabled: false });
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

  await changeInSettings(app, { isLocationServiceEnabled: false });
  await captureState("serviceOff");

  await changeInSettings(app, { permissions: { location: "denied" } });
  await captureState("notAllowed");

  await changeInSettings(app, { permissions: { location: "blocked" } });
  await captureState("blocked");
});
