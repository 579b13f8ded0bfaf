import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

async function failAllClearAfterLateCheckIn() {
  jest.useFakeTimers();
  const app = await renderApp({
    contacts: [CONTACTS.emailOnly],
    isSignedIn: true,
  });
  await act(async () => app.checkIn.startCheckIn({ durationMs: 5 * 60_000 }));
  await advanceTime(0);
  await app.setPhoneState({ isOnline: false });
  await act(async () => app.checkIn.completeCheckIn());
  jest.setSystemTime(Date.now() + 11 * 60_000);
  app.phone.api.setSwitches({ isQuotaExceeded: true });
  await app.setPhoneState({ isOnline: true });
  await advanceTime(0);
  return app;
}

it("tells the user on Home", async () => {
  await failAllClearAfterLateCheckIn();

  expect(screen.getByText("“I'm safe” email not sent")).toBeOnTheScreen();
});

it("sends the all-clear on Retry", async () => {
  const app = await failAllClearAfterLateCheckIn();
  app.phone.api.setSwitches({ isQuotaExceeded: false });

  await pressButton("Retry");
  await advanceTime(0);

  expect(app.phone.api.getSentMails().at(-1).subject).toBe("I'm safe now");
});
