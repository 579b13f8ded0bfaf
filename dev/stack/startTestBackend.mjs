// Starts the backend for end-to-end tests. Runs with different E2E_PORT_OFFSET values share nothing.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { prepareBackend, runCommands } from "./backend.mjs";
import { exitWithMessage } from "./prerequisites.mjs";

const SIGN_IN_LIMIT = "100000";

const offset = Number(process.env.E2E_PORT_OFFSET ?? 0);
if (!Number.isInteger(offset) || offset < 0) {
  exitWithMessage("E2E_PORT_OFFSET must be a non-negative integer.");
}
const ports = { api: 8100 + offset, smtp: 1125 + offset, inbox: 1180 + offset };
const name = `wayflare_e2e_${offset}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres:///");
databaseUrl.pathname = `/${name}`;

const dataDirectory = mkdtempSync(path.join(tmpdir(), `${name}-`));
process.on("exit", () => rmSync(dataDirectory, { recursive: true }));

const commands = await prepareBackend({
  ports,
  dataDirectory,
  isDisposable: true,
  settings: {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: `${name}:`,
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: SIGN_IN_LIMIT,
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: SIGN_IN_LIMIT,
  },
});
console.log(
  `API http://127.0.0.1:${ports.api}, inbox http://127.0.0.1:${ports.inbox}`,
);
await runCommands(commands);
