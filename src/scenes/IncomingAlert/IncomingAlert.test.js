import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const MAP_LINK = "https://maps.google.com/?q=35.68124,139.76713";
const ALERT_TEXT = {
  phone: "+33639980001",
  text: `I need help. ${MAP_LINK}\n#SOSSIREN#`,
};

const receiveText = (app, fields) =>
  act(async () => app.phone.receiveText({ ...ALERT_TEXT, ...fields }));

function renderReceiver(options) {
  return renderApp({
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    settings: { remoteSirenSenders: "anyone" },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

it("sounds the siren, and shows the sender and the text", async () => {
  const app = await renderReceiver();

  await receiveText(app);

  expect(app.phone.getState().playingSound).toBe("siren");
  expect(screen.getByText("SOS from Camille Martin")).toBeOnTheScreen();
  expect(screen.getByText(`I need help. ${MAP_LINK}`)).toBeOnTheScreen();
});

it("opens at launch for a text that arrived with the app closed", async () => {
  const app = await renderReceiver();
  app.kill();
  app.phone.receiveText(ALERT_TEXT);

  await app.launch();

  expect(
    await screen.findByRole("button", { name: "Stop siren" }),
  ).toBeEnabled();
});

it("keeps the text after Stop", async () => {
  const app = await renderReceiver();
  await receiveText(app);

  await pressButton("Stop siren");

  expect(app.phone.getState().playingSound).toBeNull();
  expect(screen.getByText(`I need help. ${MAP_LINK}`)).toBeOnTheScreen();
});

it.each([
  ["Call", { dialledNumbers: ["+33639980001"] }],
  ["Open map", { openedUrls: [MAP_LINK] }],
])("stops the siren on %s", async (name, expectedRecords) => {
  const app = await renderReceiver();
  await receiveText(app);

  await pressButton(name);

  expect(app.phone.getState()).toMatchObject({
    playingSound: null,
    ...expectedRecords,
  });
});

it("gives the number on a device that cannot call", async () => {
  const app = await renderReceiver({ canDial: false });
  await receiveText(app);

  await pressButton("Call");

  expect(
    screen.getByText(/Dial \+33 6 39 98 00 01 on another phone/),
  ).toBeOnTheScreen();
});

it("stops the siren and erases the text on Back", async () => {
  const app = await renderReceiver();
  await receiveText(app);

  await pressButton("Back");

  expect(app.phone.getState()).toMatchObject({
    playingSound: null,
    incomingAlert: null,
  });
  expect(app.getRouteName()).toBe("Home");
});

it("shows a second sender on the same screen", async () => {
  const app = await renderReceiver();
  await receiveText(app);

  await receiveText(app, { phone: "+33639980009" });
  expect(screen.getByText("SOS from +33 6 39 98 00 09")).toBeOnTheScreen();

  await pressButton("Back");
  expect(app.getRouteName()).toBe("Home");
});

it("offers neither Call nor Open map without a number and a location", async () => {
  const app = await renderReceiver();

  await receiveText(app, { phone: null, text: "#SOSSIREN#" });

  expect(screen.getByText("SOS from a hidden number")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /^(Call|Open map)$/ }),
  ).toBeNull();
});

it("stays silent during this phone's own alert", async () => {
  const app = await renderReceiver();
  await act(() => app.engine.startAlert({ trigger: "button" }));

  await receiveText(app);

  expect(app.phone.getState().playingSound).toBeNull();
});

it("waits for a test countdown to end", async () => {
  const app = await renderReceiver();
  await act(() => app.engine.startAlert({ trigger: "test" }));

  await receiveText(app);
  expect(app.getRouteName()).toBe("Countdown");

  await act(async () => app.engine.cancelAlert());
  expect(app.getRouteName()).toBe("IncomingAlert");
});
