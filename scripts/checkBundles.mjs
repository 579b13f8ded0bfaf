// Exports the release bundles, prints their sizes, and fails if one contains a file from dev/.
import { execFileSync } from "node:child_process";
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const platforms =
  process.argv.length > 2 ? process.argv.slice(2) : ["android", "ios"];
const tempDirectory = mkdtempSync(path.join(tmpdir(), "wayflare-export-"));
const outputDirectory = path.join(tempDirectory, "dist");
process.on("exit", () =>
  rmSync(tempDirectory, { recursive: true, force: true }),
);

const readJson = (file) =>
  JSON.parse(readFileSync(path.join(outputDirectory, file), "utf8"));

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...platforms.flatMap((platform) => ["--platform", platform]),
  ],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: "https://api.example.com",
      // Metro caches the inlined address under TMPDIR, where a real release must not find it.
      TMPDIR: tempDirectory,
    },
  },
);

const { fileMetadata } = readJson("metadata.json");
for (const platform of platforms) {
  const { bundle } = fileMetadata[platform];
  const megabytes = statSync(path.join(outputDirectory, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}

const sourceFiles = readdirSync(outputDirectory, { recursive: true })
  .filter((file) => file.endsWith(".map"))
  .flatMap((file) => readJson(file).sources);
if (!sourceFiles.includes("/index.js")) {
  throw new Error(
    "The source maps do not list /index.js; their path format has changed.",
  );
}
const developmentFiles = sourceFiles.filter((file) => file.startsWith("/dev/"));
if (developmentFiles.length > 0) {
  throw new Error(`Release bundles contain ${developmentFiles.join(", ")}`);
}
console.log(`None of the ${sourceFiles.length} bundled files is from dev/.`);
