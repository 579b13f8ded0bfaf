const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 400;

function fillGradient(context, colors, top, height) {
  const gradient = context.createLinearGradient(0, top, 0, top + height);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, top, SCENE_WIDTH, height);
}

function fillPath(context, color, path) {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function drawRoad(context) {
  fillGradient(context, ["#1d3b6e", "#8a6aa3", "#f6b37f"], 0, 230);
  fillPath(context, "#ffe3b3", "M190 160a22 22 0 1 0 44 0a22 22 0 1 0-44 0");
  fillPath(
    context,
    "#5a5788",
    "M0 190l55-62 48 50 40-30 62 48 50-36 45 34v40H0z",
  );
  fillPath(context, "#39416b", "M0 205l70-28 75 42 85-22 70 18v20H0z");
  fillGradient(context, ["#2f4a48", "#152622"], 228, 172);
  fillPath(context, "#2b2f3a", "M143 228h14l133 172H10z");
  fillPath(
    context,
    "#f1e4c3",
    "M149 240h2l1 16h-4zM148 274h4l1 32h-6zM146 335h8l2 60h-12z",
  );
  fillPath(context, "#aab3bf", "M247 250h4v70h-4z");
  fillPath(context, "#1864ab", "M220 222h58v34h-58z");
  context.fillStyle = "#ffffff";
  context.font = "bold 14px sans-serif";
  context.fillText("km 42", 228, 244);
}

/** Draws a mountain road and returns it as a JPEG data URI. Needs a browser. */
export function drawCameraScene({ width, height, isMirrored }) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  const context = canvas.getContext("2d");
  if (isMirrored) context.setTransform(-1, 0, 0, 1, width, 0);
  context.scale(width / SCENE_WIDTH, height / SCENE_HEIGHT);
  drawRoad(context);
  return canvas.toDataURL("image/jpeg", 0.9);
}
