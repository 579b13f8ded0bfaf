import { screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderAlert } from "../../../dev/testing/renderAlert";

const HOUR_MS = 3_600_000;
const QUEUED_TITLE = "“I'm safe” has not gone yet";
const FAILED_TITLE = "“I'm safe” could not be sent";

/** Sends an alert, applies `phoneState`, ends the alert with an all-clear and returns to Home. */
async function endAlert(phoneState, options) {
  const app = await renderAlert(options);
  await app.setPhoneState(phoneState);
  await pressButton("I'm safe now");
  await pressButton("Yes, I'm safe");
  await pressButton("Done");
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("reports a queued all-clear", async () => {
  await endAlert({ hasSignal: false });

  expect(
    screen.getByRole("button", {
      name: `${QUEUED_TITLE}, 1 contact may still think you need help.`,
    }),
  ).toBeOnTheScreen();
});

it("disappears once the all-clear is sent", async () => {
  const app = await endAlert({ hasSignal: false });

  await app.setPhoneState({ hasSignal: true });
  await advanceTime(0);

  expect(screen.queryByText(QUEUED_TITLE)).not.toBeOnTheScreen();
});

it("leads to the retry of a failed all-clear", async () => {
  await endAlert({ nextSmsOutcomes: ["rejected"] });

  await pressButton(new RegExp(`^${FAILED_TITLE}`));
  await pressButton("Retry");

  expect(
    screen.getByLabelText("Camille Martin, “I'm safe” text, Sent"),
  ).toBeOnTheScreen();
});

it("ignores a queued email to a contact whose text was sent", async () => {
  await endAlert(
    { isOnline: false },
    { contacts: [CONTACTS.smsAndEmail], isSignedIn: true },
  );

  expect(screen.queryByText(QUEUED_TITLE)).not.toBeOnTheScreen();
});

it.each([
  [47, 1],
  [49, 0],
])(
  "after %i h shows %i failure banner(s)",
  async (hourCount, expectedCount) => {
    await endAlert({ smsOutcome: "rejected" });

    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await advanceTime(60_000);

    expect(screen.queryAllByText(FAILED_TITLE)).toHaveLength(expectedCount);
  },
);
