import { defineConfig } from "@playwright/test";

import { sharedConfig } from "./e2e/support/sharedConfig";

const LARGE_PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export default defineConfig({
  ...sharedConfig,
  testDir: "e2e/screenshots",
  projects: [
    { name: "light-390", use: LARGE_PHONE },
    { name: "dark-390", use: { ...LARGE_PHONE, colorScheme: "dark" } },
    { name: "light-360", use: SMALL_PHONE },
    { name: "dark-360", use: { ...SMALL_PHONE, colorScheme: "dark" } },
    { name: "french-360", use: { ...SMALL_PHONE, locale: "fr" } },
    { name: "large-text-390", use: { ...LARGE_PHONE, fontScale: 2 } },
  ],
});
