import { screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const getField = () => screen.getByLabelText("Add an email address");
const getRecipients = (app) => app.stores.settings.getState().photoRecipients;
const openRecipients = (photoRecipients, options) =>
  renderApp({
    route: "PhotoRecipients",
    settings: { photoRecipients },
    ...options,
  });

beforeEach(() => jest.useFakeTimers());

it("adds one address after another", async () => {
  const app = await openRecipients([]);

  await userEvent.paste(getField(), "Sam@Example.com ");
  await pressButton("Add address");
  await userEvent.paste(getField(), "noor@example.com");
  await pressButton("Add address");

  expect(getRecipients(app)).toEqual(["sam@example.com", "noor@example.com"]);
  expect(getField()).toHaveDisplayValue("");
});

it("keeps an invalid address in the field with its error", async () => {
  await openRecipients([]);

  await userEvent.paste(getField(), "sam@example");
  await pressButton("Add address");

  expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue("sam@example");
});

it("adds an emergency contact's address with one press", async () => {
  const app = await openRecipients([], { contacts: Object.values(CONTACTS) });

  await pressButton("Add Noor Haddad, noor@example.com");

  expect(getRecipients(app)).toEqual(["noor@example.com"]);
});

it("restores a removed address at its index with Undo", async () => {
  const app = await openRecipients(["sam@example.com", "noor@example.com"]);
  await pressButton("Remove sam@example.com");
  expect(getRecipients(app)).toEqual(["noor@example.com"]);

  await pressButton("Undo");

  expect(getRecipients(app)).toEqual(["sam@example.com", "noor@example.com"]);
});

it("asks before leaving with an address that was not added", async () => {
  await openRecipients([]);
  await userEvent.paste(getField(), "sam@example.com");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
