import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's Poetry environment. */
export function findPython(serverDirectory) {
  const { error, status, stdout } = spawnSync(
    "poetry",
    ["env", "info", "--executable"],
    { cwd: serverDirectory, encoding: "utf8" },
  );
  if (error) {
    exitWithMessage(
      `Poetry is missing: install Poetry 2.2 or later (${error.message}).`,
    );
  }
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  return stdout.trim();
}

export async function checkPortsAreFree(ports) {
  for (const port of ports) {
    const server = createServer().listen(port);
    try {
      await once(server, "listening");
    } catch (error) {
      exitWithMessage(`Port ${port} is unavailable (${error.code}).`);
    }
    await once(server.close(), "close");
  }
}
