import { mkdir, writeFile } from "node:fs/promises";

import { createTiles } from "./createTiles.js";
import { selectTowns } from "./selectTowns.js";

const OUTPUT_DIRECTORY = new URL("../../src/assets/map/", import.meta.url);

async function writeAsset(fileName, value) {
  const json = JSON.stringify(value);
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), json);
  console.log(`${fileName}: ${(Buffer.byteLength(json) / 1e6).toFixed(2)} MB`);
}

const [shapefileDirectory] = process.argv.slice(2);
if (!shapefileDirectory) {
  console.error(
    "Usage: node generateMap.js <Natural Earth directory with cultural/ and physical/>",
  );
  process.exit(2);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeAsset("tiles.json", await createTiles(shapefileDirectory));
await writeAsset("towns.json", selectTowns());
