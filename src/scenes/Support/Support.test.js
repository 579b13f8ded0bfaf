import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const openSupport = (options) => renderApp({ route: "Support", ...options });
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
// Store failures are logged as well as shown.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe("the catalog", () => {
  it("shows that it is loading", async () => {
    const app = await renderApp();
    jest
      .spyOn(app.services.purchases, "getProducts")
      .mockImplementation(createPendingPromise);

    await app.navigate("Support");

    expect(screen.getByText("Loading tips…")).toBeOnTheScreen();
  });

  it("says when the store offers no products", async () => {
    await openSupport({ products: [] });

    expect(screen.getByText("There is nothing to buy")).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    const app = await openSupport({ hasStoreFailure: true });
    expect(screen.getByText("The store can't be reached")).toBeOnTheScreen();

    await app.setPhoneState({ hasStoreFailure: false });
    await pressButton("Retry");

    expect(
      screen.getByRole("button", { name: "Small tip, €1.99" }),
    ).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it.each([
    ["purchased", /^Thank you!/, ["tip_medium"]],
    ["cancelled", /^Purchase cancelled/, []],
    ["error", /^The purchase didn't go through/, []],
  ])(
    "reports the result %s",
    async (purchaseResult, expectedMessage, expectedIds) => {
      const app = await openSupport({ purchaseResult });

      await pressButton("Medium tip, €4.99");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.phone.getState().purchasedProductIds).toEqual(expectedIds);
    },
  );

  it("blocks a second purchase while it is pending", async () => {
    const app = await openSupport();
    const purchase = jest
      .spyOn(app.services.purchases, "purchase")
      .mockImplementation(createPendingPromise);

    await pressButton("Small tip, €1.99");
    await pressButton("Large tip, €9.99");

    expect(purchase.mock.calls).toEqual([["tip_small"]]);
  });
});

describe("restoring", () => {
  it.each([
    [{ purchasedProductIds: ["tip_small"] }, /^Your earlier tips are restored/],
    [{ purchasedProductIds: [] }, /^No earlier tips were found/],
    [{ hasStoreFailure: true }, /^Your purchases could not be restored/],
  ])("reports the result with %j", async (phoneState, expectedMessage) => {
    const app = await openSupport();
    await app.setPhoneState(phoneState);

    await pressButton("Restore purchases");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
