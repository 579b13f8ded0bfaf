import { darkTheme, lightTheme } from "./themes";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// WCAG 2.2 relative luminance of a #rrggbb colour.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones, avatars, gradients, map }) {
  const textOnGrounds = ["text", "textMuted", "primary", "error"].flatMap(
    (text) =>
      ["background", "surface", "bubble"].map((ground) => [
        `${text} on ${ground}`,
        colors[text],
        colors[ground],
      ]),
  );
  const textOnContainers = Object.entries({ ...tones, ...avatars }).map(
    ([name, { text, container }]) => [
      `tone or avatar ${name}`,
      text,
      container,
    ],
  );
  const textOnGradients = Object.entries(gradients).flatMap(
    ([name, gradient]) => [
      ...gradient.colors.map((color) => [
        `white on ${name} ${color}`,
        colors.onColor,
        color,
      ]),
      [`${name} accent on white`, gradient.accent, colors.onColor],
    ],
  );
  return [
    ...textOnGrounds,
    ...textOnContainers,
    ...textOnGradients,
    ["primary button", colors.onPrimary, colors.primary],
    ["snackbar", colors.inverseOnSurface, colors.inverseSurface],
    ["snackbar action", colors.inversePrimary, colors.inverseSurface],
    ["map label", map.label, map.land],
  ];
}

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_scheme, theme) => {
  it.each(listTextPairs(theme))(
    "meets AA text contrast: %s",
    (_name, text, ground) => {
      expect(getContrastRatio(text, ground)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(["switchOff", "outline", "primary"])(
    "meets AA control contrast: %s on surface",
    (name) => {
      expect(
        getContrastRatio(theme.colors[name], theme.colors.surface),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
