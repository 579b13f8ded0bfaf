import { screen } from "@testing-library/react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { openPhotoMail, sendPhoto } from "../../../dev/testing/photoMailSteps";

const FAILED_TITLE = "1 photo could not be sent";
const QUOTA_EXCEEDED = { apiSwitches: { isQuotaExceeded: true } };

async function sendPhotoAndLeave(options) {
  const app = await openPhotoMail(options);
  await sendPhoto();
  await app.goBack();
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("reports a photo that fails after its screen was closed", async () => {
  const app = await sendPhotoAndLeave();

  app.phone.api.failRecipient("noor@example.com");
  await advanceTime(5000);

  expect(screen.getByText(FAILED_TITLE)).toBeOnTheScreen();
});

it("reports a failed photo after a restart", async () => {
  const app = await sendPhotoAndLeave(QUOTA_EXCEEDED);

  await app.restart();

  expect(screen.getByText(FAILED_TITLE)).toBeOnTheScreen();
});

it("ignores a photo that waits for internet", async () => {
  await sendPhotoAndLeave({ isOnline: false });

  expect(screen.queryByText(FAILED_TITLE)).not.toBeOnTheScreen();
});

it("disappears after a retry in the outbox that it opens", async () => {
  const app = await sendPhotoAndLeave(QUOTA_EXCEEDED);
  app.phone.api.setSwitches({ isQuotaExceeded: false });

  await pressButton(FAILED_TITLE);
  await pressButton("Retry");
  await app.goBack();

  expect(screen.queryByText(FAILED_TITLE)).not.toBeOnTheScreen();
});
