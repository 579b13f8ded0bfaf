import { screen } from "@testing-library/react-native";

import { ROUTES } from "~/navigation/routes";

import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  holdSos,
  pressButton,
} from "../../dev/testing/alertActions";
import { renderApp } from "../../dev/testing/renderApp";

function FailingScene() {
  throw new Error("Render failure under test");
}

ROUTES.About = () => FailingScene;
ROUTES.Countdown = () => FailingScene;

const contacts = [CONTACTS.smsOnly];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => console.error.mockRestore());

it("sends an SOS after a render error", async () => {
  const app = await renderApp({ contacts, route: "About" });

  await holdSos();
  await advanceTime(5000);

  expect(app.phone.getState().sentTexts).toHaveLength(1);
  expect(screen.getByText("Your contact was alerted")).toBeOnTheScreen();
});

it("cancels the countdown when the countdown screen itself fails", async () => {
  const app = await renderApp({ contacts });
  await holdSos();
  expect(screen.getByText("That screen stopped working")).toBeOnTheScreen();

  await pressButton("Cancel");
  await advanceTime(20_000);

  expect(app.phone.getState().sentTexts).toEqual([]);
});

it("dials an emergency number after a render error", async () => {
  const app = await renderApp({ contacts, route: "About" });

  await pressButton(/Police/i);

  expect(app.phone.getState().dialledNumbers).toEqual(["17"]);
});

it("returns to Home on Reopen the app", async () => {
  await renderApp({ contacts, route: "About" });

  await pressButton("Reopen the app");

  expect(screen.getByTestId("home-screen")).toBeOnTheScreen();
});
