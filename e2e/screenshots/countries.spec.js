import { CONTACTS } from "../../dev/sampleData";
import { expect, test } from "../support/fixtures";

const NO_SOURCE = {
  permissions: { location: "denied" },
  hasSignal: false,
  simCount: 0,
};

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

  await app.setPhoneState({
    isForeground: false,
    simCount: 1,
    simCountryCode: "ZA",
  });
  await app.setPhoneState({ isForeground: true });
  await expect(page.getByText(t("countries:source.sim"))).toBeVisible();
  await capture("home-country-guess");
});
