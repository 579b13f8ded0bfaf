import { screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import {
  holdSos,
  pressButton,
  raiseAlert,
} from "../../../dev/testing/alertActions";
import { renderAlert } from "../../../dev/testing/renderAlert";
import { renderApp } from "../../../dev/testing/renderApp";

/** Opens a history of one cancelled alert and one that is still active. */
async function renderHistory() {
  const app = await renderApp({
    platform: "android",
    contacts: [CONTACTS.smsOnly],
    settings: { messageText: "Help me." },
  });
  await holdSos();
  await pressButton("Cancel");
  await raiseAlert();
  await app.goBack();
  await app.navigate("History");
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T20:47:00Z") }));

it("explains an empty history", async () => {
  await renderApp({ route: "History" });

  expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
});

it("lists the newest alert first, with its time and trigger", async () => {
  await renderHistory();

  const rows = screen.getAllByRole("button", { name: /SOS button$/ });

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(
    "Your contact was alerted, Sent at 21:47 with your location, Active, 10 Jan 2027, 21:47 · SOS button",
  );
  expect(rows[1]).toHaveAccessibleName(
    "Alert cancelled, Nothing was sent, 10 Jan 2027, 21:47 · SOS button",
  );
});

it("shows an alert's text, location and deliveries", async () => {
  await renderHistory();

  await pressButton(/^Your contact was alerted/);

  expect(screen.getByText(/^Help me\./)).toBeOnTheScreen();
  expect(screen.getByText("45.76404, 4.83566")).toBeOnTheScreen();
  expect(screen.getByLabelText("Camille Martin, Text, Sent")).toBeOnTheScreen();
});

it("labels a location from the IP address as approximate", async () => {
  const app = await renderAlert({
    permissions: { location: "denied" },
    apiSwitches: {
      ipLocation: {
        lat: 45.75,
        lon: 4.85,
        countryCode: "FR",
        utcOffsetMinutes: 60,
      },
    },
  });
  await app.navigate("History");

  await pressButton(/^Your contact was alerted/);

  expect(screen.getByText("45.75000, 4.85000 (approximate)")).toBeOnTheScreen();
});

it("shares one alert as text", async () => {
  const app = await renderHistory();
  await pressButton(/^Alert cancelled/);

  await pressButton("Share as text");

  expect(app.phone.getState().sharedTexts).toEqual([
    [
      "Wayflare alert, 10 Jan 2027",
      "Alert cancelled. Nothing was sent.",
      "Started: 10 Jan 21:47 UTC+1",
      "Ended: 10 Jan 21:47 UTC+1",
      "Started by: SOS button",
    ].join("\n"),
  ]);
});

it("shares the history with each message and delivery", async () => {
  const app = await renderHistory();

  await pressButton("Share history");

  const [sharedText] = app.phone.getState().sharedTexts;
  expect(sharedText).toContain("https://maps.google.com/?q=45.76404,4.83566");
  expect(sharedText).toContain("- Camille Martin (+33639980001), Text: Sent");
  expect(sharedText).toContain("Alert cancelled. Nothing was sent.");
});

it("clears past alerts and keeps the active one", async () => {
  await renderHistory();

  await pressButton("Clear history");
  await pressButton("Clear");

  expect(screen.queryByText("Alert cancelled")).not.toBeOnTheScreen();
  expect(screen.getByText("Your contact was alerted")).toBeOnTheScreen();
});
