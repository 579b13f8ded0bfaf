import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";

import { createI18n } from "~/i18n/createI18n";

import { watchMissingKeys } from "../../dev/testing/watchMissingKeys";
import { createAppDriver } from "./createAppDriver";
import { createInbox } from "./createInbox";

const MAX_SCREENSHOT_COUNT = 10;
const SERIOUS_IMPACTS = ["serious", "critical"];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Waits until two consecutive frames are equal. An endless animation is captured as it is. */
async function takeSettledScreenshot(page, path) {
  let previousImage = await page.screenshot();
  for (let count = 0; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

export const test = baseTest.extend({
  async page({ page }, provide) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    // Against a running bundler, a saved file would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await provide(page);
    expect(pageErrors, "uncaught page errors").toEqual([]);
  },

  fontScale: [1, { option: true }],

  app: ({ page, locale, fontScale }, provide) =>
    provide(createAppDriver({ page, locale, fontScale })),

  inbox: ({ request }, provide) => provide(createInbox(request)),

  async t({ locale }, provide) {
    const i18n = createI18n(locale);
    watchMissingKeys(i18n, (key) => {
      throw new Error(`Missing translation key ${key}`);
    });
    await provide(i18n.t);
  },

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await takeSettledScreenshot(
        page,
        `screenshots/${project.name}/${name}.png`,
      );
      const violations = await findSeriousViolations(page);
      expect.soft(violations, `axe findings in ${name}`).toEqual([]);
    }),
});

export { expect };
