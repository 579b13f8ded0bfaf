// Renders the app, splash and notification icons from src/theme/flareMark.json.
// Usage: node scripts/generateIcons.mjs (CHROMIUM_PATH selects the browser executable)
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

const MARK_URL = new URL("../src/theme/flareMark.json", import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL("../src/assets/images/", import.meta.url);
const RED = "#c92a2a";
const WHITE = "#ffffff";

const mark = JSON.parse(readFileSync(MARK_URL, "utf8"));

// Shapes are centred in a view box of 100 × 100 units.
function drawMark(size, color) {
  const offset = (100 - size) / 2;
  const center = mark.viewBoxSize / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${size / mark.viewBoxSize})">
    <circle cx="${center}" cy="${center}" r="${mark.coreRadius}" fill="${color}"/>
    <path d="${mark.raysPath}" stroke="${color}" stroke-width="${mark.rayWidth}" stroke-linecap="round"/>
  </g>`;
}

function drawBadge(size) {
  return `<circle cx="50" cy="50" r="${size * 0.6}" fill="${WHITE}" opacity="0.16"/>
    <circle cx="50" cy="50" r="${size / 2}" fill="${WHITE}"/>
    ${drawMark(size * 0.76, RED)}`;
}

const BACKGROUND = `<linearGradient id="blue" x2="0" y2="1">
    <stop stop-color="#1c7ed6"/><stop offset="1" stop-color="#124d87"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#blue)"/>`;

// Android masks an adaptive icon to the central 61 units.
const ICONS = [
  { name: "icon", sizePx: 1024, shapes: BACKGROUND + drawBadge(70) },
  { name: "adaptive-icon", sizePx: 1024, shapes: drawBadge(48) },
  {
    name: "adaptive-icon-monochrome",
    sizePx: 1024,
    shapes: drawMark(46, WHITE),
  },
  { name: "splash-icon", sizePx: 1024, shapes: drawMark(72, RED) },
  { name: "notification-icon", sizePx: 96, shapes: drawMark(92, WHITE) },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
const page = await browser.newPage();
for (const { name, sizePx, shapes } of ICONS) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">${shapes}</svg></body>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY_URL)),
    omitBackground: true,
  });
}
await browser.close();
