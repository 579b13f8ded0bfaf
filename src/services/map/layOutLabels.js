const LABEL_HEIGHT_PX = 16;
const DOT_GAP_PX = 6;
const SIDE_MARGIN_PX = 8;
// Leave room for the scale bar and attribution above, and the panel that overlaps below.
const TOP_MARGIN_PX = 30;
const BOTTOM_MARGIN_PX = 28;
const LABEL_SPACING_PX = 20;
const MARKER_RADIUS_PX = 16;
// Zoomed out, the marker also covers towns that the user is far from.
const MAX_MARKER_TOWN_DISTANCE_M = 10_000;
const MAX_LABEL_COUNT = 18;

function createBox(left, centerY, width, height = LABEL_HEIGHT_PX) {
  return {
    left,
    right: left + width,
    top: centerY - height / 2,
    bottom: centerY + height / 2,
  };
}

function areOverlapping(first, second, spacingPx) {
  return (
    first.left < second.right + spacingPx &&
    second.left < first.right + spacingPx &&
    first.top < second.bottom + spacingPx &&
    second.top < first.bottom + spacingPx
  );
}

/**
 * Chooses the towns to name and the side of each label, so that none overlaps another, the
 * marker or an edge. The largest town under the marker is named above it, with the side "marker".
 *
 * @param {object} view
 * @param {{ name: string, x: number, y: number, distanceM: number }[]} view.towns Largest first.
 * @param {{ x: number, y: number }} view.size The marker is at its centre.
 * @param {(name: string) => number} view.measureWidth
 * @returns {{ town: object, side: "left" | "right" | "marker" }[]}
 */
export function layOutLabels({ towns, size, measureWidth }) {
  const center = { x: size.x / 2, y: size.y / 2 };
  const markerBox = createBox(
    center.x - MARKER_RADIUS_PX,
    center.y,
    2 * MARKER_RADIUS_PX,
    2 * MARKER_RADIUS_PX,
  );
  const labels = [];

  const markerTown = towns.find(
    ({ x, y, distanceM }) =>
      distanceM <= MAX_MARKER_TOWN_DISTANCE_M &&
      Math.hypot(x - center.x, y - center.y) < MARKER_RADIUS_PX,
  );
  if (markerTown) {
    const width = measureWidth(markerTown.name);
    const box = createBox(
      center.x - width / 2,
      markerBox.top - LABEL_HEIGHT_PX,
      width,
    );
    labels.push({ town: markerTown, side: "marker", box });
  }

  const isFree = (box) =>
    box.left >= SIDE_MARGIN_PX &&
    box.top >= TOP_MARGIN_PX &&
    box.right <= size.x - SIDE_MARGIN_PX &&
    box.bottom <= size.y - BOTTOM_MARGIN_PX &&
    !areOverlapping(box, markerBox, 0) &&
    !labels.some((label) => areOverlapping(box, label.box, LABEL_SPACING_PX));

  for (const town of towns) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const width = DOT_GAP_PX + measureWidth(town.name);
    const label = [
      { town, side: "right", box: createBox(town.x, town.y, width) },
      { town, side: "left", box: createBox(town.x - width, town.y, width) },
    ].find(({ box }) => isFree(box));
    if (label) labels.push(label);
  }
  return labels.map(({ town, side }) => ({ town, side }));
}
