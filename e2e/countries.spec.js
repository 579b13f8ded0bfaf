import { POSITIONS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

const CALL_BUTTON = { name: /, call \d+$/ };

test('lists Japan with its three numbers for "jap"', async ({ app, page }) => {
  await app.open();
  await page.getByRole("button", { name: "Countries" }).click();

  await page.getByRole("searchbox").pressSequentially("jap");

  const list = page.getByTestId("country-list");
  await expect(list.getByRole("button", { name: "Japan" })).toBeVisible();
  await expect(list.getByRole("button", CALL_BUTTON)).toHaveText([
    /110Police/,
    /119Fire/,
    /119Ambulance/,
  ]);
});

test("shows France's numbers on Home for a location in France", async ({
  app,
  page,
}) => {
  await app.open({
    position: POSITIONS.lyon,
    networkCountryCode: "US",
    simCountryCode: "US",
  });

  const card = page.getByTestId("emergency-numbers");
  await expect(card).toContainText("France");
  await expect(card.getByRole("button", CALL_BUTTON)).toHaveText([
    /17Police/,
    /18Fire/,
    /15Ambulance/,
  ]);
});
