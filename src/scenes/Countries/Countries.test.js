import {
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";

import { renderApp } from "../../../dev/testing/renderApp";

const getList = () => within(screen.getByTestId("country-list"));
const getListedIds = () =>
  getList()
    .queryAllByTestId(/^country-[A-Z]{2}$/)
    .map(({ props }) => props.testID);

async function searchCountry(text, expectedCode) {
  await userEvent.paste(screen.getByLabelText("Search countries"), text);
  await waitFor(() =>
    expect(getListedIds()[0]).toBe(`country-${expectedCode}`),
  );
  return within(screen.getByTestId(`country-${expectedCode}`));
}

beforeEach(() => jest.useFakeTimers());

describe("Countries", () => {
  it('lists Japan with its three numbers for "jap"', async () => {
    await renderApp({ route: "Countries" });

    const card = await searchCountry("jap", "JP");

    expect(card.getByText("Japan")).toBeOnTheScreen();
    expect(
      card.getByRole("button", { name: "Police, call 110" }),
    ).toBeOnTheScreen();
    expect(
      card.getByRole("button", { name: "Fire, call 119" }),
    ).toBeOnTheScreen();
    expect(
      card.getByRole("button", { name: "Ambulance, call 119" }),
    ).toBeOnTheScreen();
  });

  it("pins the current country above the alphabetical list", async () => {
    await renderApp({ route: "Countries" });

    expect(
      await screen.findByRole("button", { name: "France, You are here" }),
    ).toBeOnTheScreen();
    expect(getListedIds().slice(0, 3)).toEqual([
      "country-FR",
      "country-AF",
      "country-AX",
    ]);
  });

  it.each([
    ["austria", "AT", "122"],
    ["brazil", "BR", "193"],
    ["australia", "AU", "000"],
  ])("dials the fire number of %s", async (query, code, expectedNumber) => {
    const app = await renderApp({ route: "Countries" });
    const card = await searchCountry(query, code);

    await userEvent.press(card.getByRole("button", { name: /^Fire/ }));

    expect(app.phone.getState().dialledNumbers).toEqual([expectedNumber]);
  });

  it("offers the number to copy on a device that cannot call", async () => {
    const app = await renderApp({ route: "Countries", canDial: false });
    const card = await searchCountry("japan", "JP");

    await userEvent.press(card.getByRole("button", { name: /^Police/ }));
    expect(await screen.findByText("Call 110 from a phone")).toBeOnTheScreen();
    await userEvent.press(screen.getByRole("button", { name: "Copy number" }));

    expect(app.phone.getState().copiedTexts).toEqual(["110"]);
  });

  it("says that a number is unknown and dials 112 instead", async () => {
    const app = await renderApp({ route: "Countries" });
    const card = await searchCountry("tokelau", "TK");

    await userEvent.press(
      card.getByRole("button", { name: "Ambulance, no number known, try 112" }),
    );

    expect(
      card.getByText(
        "Ambulance: no number is known. Try 112 from a mobile phone.",
      ),
    ).toBeOnTheScreen();
    expect(app.phone.getState().dialledNumbers).toEqual(["112"]);
  });

  it("says that nothing matches", async () => {
    await renderApp({ route: "Countries" });

    await userEvent.paste(screen.getByLabelText("Search countries"), "zzzz");

    expect(
      await screen.findByText("No country matches “zzzz”"),
    ).toBeOnTheScreen();
    expect(getListedIds()).toEqual([]);
  });

  it("opens a country's detail", async () => {
    const app = await renderApp({ route: "Countries" });
    const card = await searchCountry("kenya", "KE");

    await userEvent.press(card.getByRole("button", { name: "Kenya" }));

    expect(app.getRouteName()).toBe("CountryDetail");
    expect(screen.getByRole("heading", { name: "Kenya" })).toBeOnTheScreen();
  });
});
