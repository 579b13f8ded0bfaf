import { act, screen } from "@testing-library/react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

async function openWithPhoto(options) {
  const app = await renderApp({
    route: "PhotoOutbox",
    isSignedIn: true,
    settings: { photoRecipients: ["sam@example.com", "noor@example.com"] },
    ...options,
  });
  const fileName = await app.services.photos.save({ uri: "file:///photo.jpg" });
  await act(async () => app.photoMail.sendPhoto(fileName));
  await advanceTime(1000);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("explains an empty list", async () => {
  await renderApp({ route: "PhotoOutbox" });

  expect(screen.getByText("No photos yet")).toBeOnTheScreen();
});

it.each([
  ["Sent", {}],
  ["Sending", { apiSwitches: { mode: "hang" } }],
  ["Queued", { isOnline: false }],
  ["Trying again", { apiSwitches: { mode: "unavailable" } }],
  ["Not sent", { apiSwitches: { isQuotaExceeded: true } }],
])("shows %s with %j", async (expected, options) => {
  await openWithPhoto(options);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("lists a queued photo after a restart", async () => {
  const app = await openWithPhoto({ isOnline: false });

  await app.restart();
  await app.navigate("PhotoOutbox");

  expect(screen.getByText("Queued")).toBeOnTheScreen();
});

it("retries only the recipient that was not reached", async () => {
  const app = await openWithPhoto();
  app.phone.api.failRecipient("noor@example.com", "undeliverable");
  await advanceTime(5000);
  expect(screen.getByText("Not sent to noor@example.com")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(app.phone.api.getMails().at(-1).to).toEqual(["noor@example.com"]);
  expect(screen.getByText("Sent")).toBeOnTheScreen();
});

it("shares a failed photo", async () => {
  const app = await openWithPhoto({ apiSwitches: { isQuotaExceeded: true } });

  await pressButton("Share");

  expect(app.phone.photos.sharedFileNames).toHaveLength(1);
});

it("deletes a queued photo, which is then never sent", async () => {
  const app = await openWithPhoto({ isOnline: false });

  await pressButton(/^Delete the photo of/);
  await pressButton("Delete");
  await app.setPhoneState({ isOnline: true });
  await advanceTime(1000);

  expect(app.phone.photos.getFileNames()).toEqual([]);
  expect(app.phone.api.getMails()).toEqual([]);
});
