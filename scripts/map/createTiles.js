import path from "node:path";

import GeoJSONVT from "geojson-vt";
import shapefile from "shapefile";

const TILE_EXTENT = 2048;
const TILE_BUFFER = 16;
const POLYGON_FEATURE_TYPE = 3;

// `tolerance` is in tile units. Natural Earth's scale rank grows as a feature gets less important.
const LEVELS = [
  { zoom: 2, tolerance: 3, maxScaleRank: 2 },
  { zoom: 4, tolerance: 4, maxScaleRank: 4 },
  { zoom: 6, tolerance: 3, maxScaleRank: 10 },
];

const BORDERS_FILE = "cultural/ne_10m_admin_0_boundary_lines_land.shp";

const isSettledBorder = ({ FEATURECLA }) =>
  FEATURECLA.startsWith("International");
const isWithinRank = ({ scalerank }, level) => scalerank <= level.maxScaleRank;

const LAYERS = {
  land: {
    file: "physical/ne_10m_land.shp",
    isIncluded: ({ featurecla }) => featurecla !== "Null island",
  },
  urbanAreas: {
    file: "cultural/ne_10m_urban_areas.shp",
    isIncluded: ({ scalerank }, level) => scalerank <= level.maxScaleRank - 2,
    toleranceFactor: 2,
  },
  rivers: {
    file: "physical/ne_10m_rivers_lake_centerlines.shp",
    isIncluded: isWithinRank,
  },
  lakes: { file: "physical/ne_10m_lakes.shp", isIncluded: isWithinRank },
  roads: {
    file: "cultural/ne_10m_roads.shp",
    isIncluded: (properties, level) =>
      properties.featurecla === "Road" && isWithinRank(properties, level),
    toleranceFactor: 1.2,
  },
  borders: { file: BORDERS_FILE, isIncluded: isSettledBorder },
  disputedBorders: {
    file: BORDERS_FILE,
    isIncluded: (properties) => !isSettledBorder(properties),
  },
};

/** Encodes points as an SVG subpath, in relative coordinates because they are shorter. */
function encodeSubpath(points, isClosed) {
  const offsets = points
    .slice(1)
    .map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`)
    .filter((offset) => offset !== "0 0");
  if (offsets.length === 0) return "";

  const subpath = `M${points[0].join(" ")}l${offsets.join(" ")}${isClosed ? "z" : ""}`;
  return subpath.replaceAll(" -", "-");
}

function encodePath(features) {
  return features
    .flatMap(({ geometry, type }) =>
      geometry.map((points) =>
        encodeSubpath(points, type === POLYGON_FEATURE_TYPE),
      ),
    )
    .join("");
}

/** Yields `["zoom/x/y", SVG path]` for each tile of `level` in which `layer` has features. */
function* sliceLayer(features, layer, level) {
  const index = new GeoJSONVT(
    {
      type: "FeatureCollection",
      features: features.filter(({ properties }) =>
        layer.isIncluded(properties, level),
      ),
    },
    {
      // geojson-vt does not simplify the tiles of its `maxZoom`.
      maxZoom: level.zoom + 1,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: level.tolerance * (layer.toleranceFactor ?? 1),
    },
  );

  const tileCount = 2 ** level.zoom;
  for (let x = 0; x < tileCount; x++) {
    for (let y = 0; y < tileCount; y++) {
      const svgPath = encodePath(
        index.getTile(level.zoom, x, y)?.features ?? [],
      );
      if (svgPath) yield [`${level.zoom}/${x}/${y}`, svgPath];
    }
  }
}

/**
 * Returns `{ extent, zooms, tiles }`, where `tiles["zoom/x/y"][layerName]` is an SVG path in
 * a square of `extent` units. Tiles of open sea are absent.
 */
export async function createTiles(shapefileDirectory) {
  const tiles = {};
  for (const [layerName, layer] of Object.entries(LAYERS)) {
    const { features } = await shapefile.read(
      path.join(shapefileDirectory, layer.file),
    );
    for (const level of LEVELS) {
      for (const [tileKey, svgPath] of sliceLayer(features, layer, level)) {
        tiles[tileKey] = { ...tiles[tileKey], [layerName]: svgPath };
      }
    }
  }
  return { extent: TILE_EXTENT, zooms: LEVELS.map(({ zoom }) => zoom), tiles };
}
