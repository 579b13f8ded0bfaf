import { screen } from "@testing-library/react-native";

import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderAlert } from "../../../dev/testing/renderAlert";

const NO_PERMISSION = { permissions: { location: "denied" } };

beforeEach(() => jest.useFakeTimers());

it("resumes location updates after they stop at 1 h", async () => {
  await renderAlert();
  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(10_000);

  await pressButton("Resume");

  expect(screen.getByText("Location updates are on")).toBeOnTheScreen();
});

it.each([NO_PERMISSION, { isLocationServiceEnabled: false }])(
  "promises no updates with %j",
  async (phoneState) => {
    await renderAlert(phoneState);

    expect(
      screen.getByText("Your contacts won't be told when you move."),
    ).toBeOnTheScreen();
  },
);

it("texts the location once it is allowed during the alert", async () => {
  const app = await renderAlert(NO_PERMISSION);

  await pressButton("Allow location");
  await advanceTime(1000);

  expect(app.phone.getState().sentTexts.at(-1).text).toMatch(
    /^SOS update: .*q=45\.76404,4\.83566/,
  );
});
