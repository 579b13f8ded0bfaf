import { mkdirSync } from "node:fs";
import path from "node:path";

import {
  getPackageBinary,
  prepareBackend,
  ROOT_DIRECTORY,
  runCommands,
} from "./backend.mjs";
import { checkPortsAreFree } from "./prerequisites.mjs";

const APP_PORT = 8081;
const ports = { api: 8000, smtp: 1025, inbox: 1080 };
const dataDirectory = path.join(ROOT_DIRECTORY, "server", "var");

await checkPortsAreFree([APP_PORT]);
mkdirSync(dataDirectory, { recursive: true });
const backendCommands = await prepareBackend({ ports, dataDirectory });

console.log(`
  App    http://localhost:${APP_PORT}
  API    http://localhost:${ports.api}
  Inbox  http://localhost:${ports.inbox}  (sign-in codes and every other email)

  Ctrl-C stops everything.
`);

await runCommands([
  ...backendCommands,
  {
    name: "app",
    command: `${getPackageBinary("expo")} start dev --dev-client --port ${APP_PORT}`,
    cwd: ROOT_DIRECTORY,
    // Expo needs the terminal for its QR code and keyboard commands.
    raw: true,
  },
]);
