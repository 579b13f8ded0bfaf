import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { concurrently } from "concurrently";

import { checkPortsAreFree, findPython } from "./prerequisites.mjs";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

export function getPackageBinary(name) {
  return `"${path.join(ROOT_DIRECTORY, "node_modules", ".bin", name)}"`;
}

function runPython(python, pythonArguments, env) {
  const { status } = spawnSync(python, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/**
 * Checks the prerequisites, prepares the database, and returns the commands for `runCommands`.
 *
 * @param {object} options
 * @param {{ api: number, smtp: number, inbox: number }} options.ports
 * @param {string} options.dataDirectory Holds photos and the scheduler's state.
 * @param {boolean} [options.isDisposable] Empty database, loopback only, no code reloading.
 * @param {Record<string, string>} [options.settings] Environment variables for Django.
 */
export async function prepareBackend({
  ports,
  dataDirectory,
  isDisposable = false,
  settings = {},
}) {
  const python = findPython(SERVER_DIRECTORY);
  await checkPortsAreFree(Object.values(ports));

  const env = {
    DJANGO_SETTINGS_MODULE: "config.settings.development",
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: "1",
    PUBLIC_URL: `http://localhost:${ports.api}`,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    PHOTO_DIRECTORY: path.join(dataDirectory, "photos"),
    ...settings,
  };
  const script = path.join(ROOT_DIRECTORY, "dev/stack/prepare_services.py");
  runPython(python, [script, ...(isDisposable ? ["--recreate"] : [])], env);
  runPython(python, ["manage.py", "migrate", "--verbosity=0"], env);

  const celery = "-m celery --quiet --app config";
  const pythonCommands = {
    api: isDisposable
      ? `manage.py runserver 127.0.0.1:${ports.api} --noreload`
      : `manage.py runserver 0.0.0.0:${ports.api}`,
    alerts: `${celery} worker --queues alerts --concurrency 2 --hostname alerts@%h`,
    photos: `${celery} worker --queues photos --concurrency 1 --hostname photos@%h`,
    scheduler: `${celery} beat --schedule "${path.join(dataDirectory, "schedule")}"`,
  };
  return [
    {
      name: "inbox",
      command: `${getPackageBinary("maildev")} --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox}`,
    },
    ...Object.entries(pythonCommands).map(([name, command]) => ({
      name,
      command: `"${python}" ${command}`,
      cwd: SERVER_DIRECTORY,
      env,
    })),
  ];
}

/** Resolves when all commands have ended: on SIGINT or SIGTERM, or after any one of them exits. */
export async function runCommands(commands) {
  let isStopRequested = false;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      isStopRequested = true;
    });
  }
  const { result } = concurrently(
    // With exec, a signal reaches the program itself and its exit is awaited.
    commands.map((entry) => ({ ...entry, command: `exec ${entry.command}` })),
    {
      killOthersOn: ["failure", "success"],
      successCondition: "first",
      padPrefix: true,
    },
  );
  try {
    await result;
  } catch {
    // concurrently has printed each command's exit code.
    process.exitCode = isStopRequested ? 0 : 1;
  }
}
