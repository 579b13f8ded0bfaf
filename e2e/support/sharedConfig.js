import { execSync } from "node:child_process";

import { API_URL, PREVIEW_PORT, PREVIEW_URL } from "./environment";

const { CHROMIUM_PATH, CI, E2E_BASE_URL, E2E_PORT_OFFSET } = process.env;
const SERVER_START_TIMEOUT_MS = 900_000;
const EXPORT_DIRECTORY = `dist/${PREVIEW_PORT}`;

const previewServer = {
  command: `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY} && npx serve ${EXPORT_DIRECTORY} --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-request-logging`,
  cwd: "dev",
  env: { NO_UPDATE_CHECK: "1" },
  url: PREVIEW_URL,
  timeout: SERVER_START_TIMEOUT_MS,
};

const backendServer = {
  command: "node dev/stack/startTestBackend.mjs",
  url: `${API_URL}/health`,
  timeout: SERVER_START_TIMEOUT_MS,
  gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
};

export const sharedConfig = {
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(CI),
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en",
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath:
        CHROMIUM_PATH ?? execSync("command -v chromium").toString().trim(),
    },
  },
  webServer: [
    !E2E_BASE_URL && previewServer,
    (!E2E_BASE_URL || E2E_PORT_OFFSET) && backendServer,
  ].filter(Boolean),
};
