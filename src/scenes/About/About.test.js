import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../../dev/testing/renderApp";

beforeEach(() => jest.useFakeTimers());

it("shows the app's version", async () => {
  const app = await renderApp({ route: "About" });

  expect(
    screen.getByText(`Version ${app.services.device.appVersion}`),
  ).toBeOnTheScreen();
});

it.each([
  /GeoNames \(CC BY 4\.0\)/,
  /GeoLite2 data created by MaxMind/,
  /FCDO.*Ireland.*Smartraveller.*E\.129.*Wikipedia and Wikidata/,
  /Natural Earth/,
  /country-coder \(ISC\)/,
  /Unicode CLDR \(Unicode License v3\)/,
])("shows the attribution %s", async (attribution) => {
  await renderApp({ route: "About" });

  expect(screen.getByText(attribution)).toBeOnTheScreen();
});

it("opens a data source's website", async () => {
  const app = await renderApp({ route: "About" });

  await userEvent.press(screen.getByRole("link", { name: /GeoNames/ }));

  expect(app.phone.getState().openedUrls).toEqual(["https://www.geonames.org"]);
});
