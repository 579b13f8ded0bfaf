import { act, screen, userEvent } from "@testing-library/react-native";

import { POSITIONS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const openCountry = (code, options) =>
  renderApp({ route: "CountryDetail", params: { code }, ...options });

async function travelTo(app, position) {
  await app.setPhoneState({ position });
  await act(() => app.locator.refreshLocation());
}

beforeEach(() => jest.useFakeTimers());

describe("CountryDetail", () => {
  it("dials an alternate number", async () => {
    const app = await openCountry("ES");

    await pressButton("Police, call 091");

    expect(app.phone.getState().dialledNumbers).toEqual(["091"]);
  });

  it("lists once an alternate number that reaches every service", async () => {
    await openCountry("AT");

    expect(
      screen.getByRole("button", { name: /call 112$/ }),
    ).toHaveAccessibleName("Police, Fire, Ambulance, call 112");
  });

  it("gives the date of the numbers", async () => {
    await openCountry("ES");

    expect(screen.getByText(/^Updated 28 Oct 2026/)).toBeOnTheScreen();
  });

  it("names the services whose sources disagree", async () => {
    await openCountry("HN");

    expect(
      screen.getByText("Not confirmed: Fire, Ambulance"),
    ).toBeOnTheScreen();
  });

  it("has no warning when every number is confirmed", async () => {
    await openCountry("JP");

    expect(screen.queryByText(/Not confirmed/)).toBeNull();
  });

  it("shows the chosen country on Home after a restart", async () => {
    const app = await openCountry("JP");

    await pressButton("Use this country");
    await app.restart();

    expect(
      await screen.findByRole("button", { name: "Japan, Chosen by you" }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Police, call 110" }),
    ).toBeOnTheScreen();
  });

  it("replaces the current country with one from the picker", async () => {
    await openCountry("FR");

    await pressButton("I'm in another country");
    await userEvent.paste(screen.getByLabelText("Search countries"), "swiz");
    await userEvent.press(
      await screen.findByRole("radio", { name: "Switzerland" }),
    );

    expect(
      screen.getByRole("heading", { name: "Switzerland" }),
    ).toBeOnTheScreen();
    expect(screen.getByText("Chosen by you")).toBeOnTheScreen();
  });

  it("returns to automatic detection", async () => {
    const app = await openCountry("JP");
    await pressButton("Use this country");

    await pressButton("Detect automatically");
    await app.goBack();

    expect(
      await screen.findByRole("button", {
        name: /^France, From your location/,
      }),
    ).toBeOnTheScreen();
  });

  it("does not restore the chosen country after a trip abroad and back", async () => {
    const app = await openCountry("JP");
    await pressButton("Use this country");
    await app.goBack();

    await travelTo(app, POSITIONS.vienna);
    await travelTo(app, POSITIONS.lyon);

    expect(
      await screen.findByRole("button", {
        name: /^France, From your location/,
      }),
    ).toBeOnTheScreen();
  });
});
