import { GridLayer } from "leaflet";

import tileSet from "~/assets/map/tiles.json";

const TILE_SIZE_PX = 256;

// In painting order. A layer with `widthPx` is a line; the others are filled.
const LAYER_STYLES = [
  { name: "land", color: "land" },
  { name: "urbanAreas", color: "urban" },
  { name: "rivers", color: "water", widthPx: 1.6 },
  { name: "lakes", color: "water" },
  { name: "roads", color: "road", widthPx: 1 },
  { name: "borders", color: "border", widthPx: 1.3 },
  { name: "disputedBorders", color: "border", widthPx: 1.3, dashPx: [4, 4] },
];

/** Paints the part of a bundled tile that covers the map tile `x`, `y`, `z`. */
function paintTile(canvas, { x, y, z }, colors) {
  const sourceZoom = tileSet.zooms.findLast((zoom) => zoom <= z);
  const scale = 2 ** (z - sourceZoom);
  const tileKey = `${sourceZoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
  const paths = tileSet.tiles[tileKey] ?? {};
  const visibleExtent = tileSet.extent / scale;
  const unitsPerPx = visibleExtent / TILE_SIZE_PX;

  const context = canvas.getContext("2d");
  context.scale(canvas.width / visibleExtent, canvas.height / visibleExtent);
  context.translate(-(x % scale) * visibleExtent, -(y % scale) * visibleExtent);
  context.lineJoin = "round";

  for (const { name, color, widthPx, dashPx = [] } of LAYER_STYLES) {
    const path = new Path2D(paths[name]);
    if (widthPx) {
      context.strokeStyle = colors[color];
      context.lineWidth = widthPx * unitsPerPx;
      context.setLineDash(dashPx.map((lengthPx) => lengthPx * unitsPerPx));
      context.stroke(path);
    } else {
      context.fillStyle = colors[color];
      context.fill(path);
    }
  }
}

export function createTileLayer(colors) {
  const CanvasLayer = GridLayer.extend({
    createTile(coordinates) {
      const canvas = document.createElement("canvas");
      canvas.width = canvas.height = TILE_SIZE_PX * window.devicePixelRatio;
      paintTile(canvas, coordinates, colors);
      return canvas;
    },
  });
  return new CanvasLayer({ tileSize: TILE_SIZE_PX, updateWhenZooming: false });
}
