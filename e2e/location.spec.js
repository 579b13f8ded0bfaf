import { POSITIONS } from "../dev/sampleData";
import { expect, test } from "./support/fixtures";

test("loads the map's code only when Location opens, from the app's own bundle", async ({
  app,
  page,
  baseURL,
}) => {
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  const getMapUrls = () =>
    requestUrls.filter((url) => url.includes("OfflineMap"));
  await app.open();
  await expect(page.getByTestId("emergency-numbers")).toContainText("France");
  expect(getMapUrls()).toEqual([]);

  await page.getByRole("button", { name: "Location", exact: true }).click();

  await expect(page.getByText("Lyon", { exact: true })).toBeVisible();
  expect(getMapUrls()).not.toEqual([]);
  expect(requestUrls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test("draws and zooms the map on another continent without any request", async ({
  app,
  page,
  context,
}) => {
  await app.open({ route: "Location" });
  await expect(page.getByText("Lyon", { exact: true })).toBeVisible();
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await context.setOffline(true);
  await app.setPhoneState({ position: POSITIONS.tokyo, isOnline: false });

  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByText("Tokyo", { exact: true })).toBeVisible();
  await page.getByRole("img", { name: "Map of your location" }).dblclick();

  await expect(page.getByText("30 km")).toBeVisible();
  expect(requestUrls).toEqual([]);
});
