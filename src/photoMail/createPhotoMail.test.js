import { TEST_LOGIN } from "../../dev/fakes/api";
import {
  advanceTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  startScenario,
} from "../../dev/testing/engineScenario";
import { selectPhotoMails } from "./createPhotoMail";

const RECIPIENTS = ["sam@example.com", "noor@example.com"];
const PHOTO = { uri: "data:image/jpeg;base64,AA==", width: 1600, height: 1200 };

async function sendPhoto(app) {
  const id = app.photoMail.sendPhoto(await app.services.photos.save(PHOTO));
  await advanceTime(0);
  return id;
}

async function startPhotoScenario(options) {
  const app = await startScenario({
    isSignedIn: true,
    settings: { photoRecipients: RECIPIENTS },
    ...options,
  });
  return { app, id: await sendPhoto(app) };
}

const listPhotoMails = (app) => selectPhotoMails(app.stores.outbox.getState());
const getDelivery = (app) => listPhotoMails(app)[0].deliveries[0];
const listSentRecipients = (app) =>
  app.phone.api.getSentMails().map(({ to }) => to);

it("sends one mail to every recipient", async () => {
  const { app } = await startPhotoScenario();
  expect(listSentRecipients(app)).toEqual([RECIPIENTS]);
});

it.each([
  [true, 1],
  [false, 0],
])(
  "with the mail still on the server: %s, keeps %i files",
  async (isMailHeld, expectedFileCount) => {
    const { app } = await startPhotoScenario({ apiSwitches: { isMailHeld } });
    await advanceTime(MINUTE_MS);
    expect(app.phone.photos.getFileNames()).toHaveLength(expectedFileCount);
  },
);

it("sends a photo that waited 48 h offline with the app closed", async () => {
  const { app } = await startPhotoScenario({ isOnline: false });
  await advanceTime(48 * HOUR_MS);
  app.kill();
  app.phone.setState({ isOnline: true });
  await advanceTime(SECOND_MS);
  expect(listSentRecipients(app)).toEqual([RECIPIENTS]);
});

it("sends a photo taken while signed out after sign-in", async () => {
  const { app } = await startPhotoScenario({ isSignedIn: false });
  await app.api.requestCode(TEST_LOGIN);
  await app.account.signIn(TEST_LOGIN);
  await advanceTime(0);
  expect(getDelivery(app).state).toBe("sent");
});

it("retries only the recipient that the server did not reach", async () => {
  const { app, id } = await startPhotoScenario();
  app.phone.api.failRecipient("noor@example.com", "undeliverable");
  await advanceTime(MINUTE_MS);
  app.photoMail.retryPhoto(id);
  await advanceTime(0);
  expect(listSentRecipients(app)).toEqual([RECIPIENTS, ["noor@example.com"]]);
});

it("uploads waiting photos one at a time", async () => {
  const { app } = await startPhotoScenario({
    isOnline: false,
    apiSwitches: { delayMs: 5 * SECOND_MS },
  });
  await sendPhoto(app);
  const reconnectedAtMs = Date.now();
  app.phone.setState({ isOnline: true });
  await advanceTime(MINUTE_MS);
  expect(
    app.phone.api.requests
      .filter(({ route }) => route === "POST /mail/photo")
      .map(({ receivedAtMs }) => receivedAtMs - reconnectedAtMs),
  ).toEqual([0, 5000]);
});

it("resumes an upload whose process dies after 45 s", async () => {
  const { app } = await startPhotoScenario({ apiSwitches: { mode: "hang" } });
  await advanceTime(45 * SECOND_MS);
  app.kill();
  app.phone.api.setSwitches({ mode: "normal" });
  await advanceTime(MINUTE_MS);
  expect(listSentRecipients(app)).toEqual([RECIPIENTS]);
});

it("keeps the records of the last 20 sent photos", async () => {
  const { app } = await startPhotoScenario();
  for (let index = 0; index < 21; index += 1) await sendPhoto(app);
  await advanceTime(MINUTE_MS);
  expect(listPhotoMails(app)).toHaveLength(20);
});

describe("deleting", () => {
  it("removes the file and sends nothing", async () => {
    const { app, id } = await startPhotoScenario({ isOnline: false });
    app.photoMail.deletePhoto(id);
    app.phone.setState({ isOnline: true });
    await advanceTime(MINUTE_MS);
    expect(app.phone.photos.getFileNames()).toEqual([]);
    expect(listSentRecipients(app)).toEqual([]);
  });

  it("ignores a second tap", async () => {
    const { app, id } = await startPhotoScenario({ isOnline: false });
    app.photoMail.deletePhoto(id);
    expect(() => app.photoMail.deletePhoto(id)).not.toThrow();
  });
});
