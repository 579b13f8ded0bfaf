import { divIcon, layerGroup, marker } from "leaflet";

import towns from "~/assets/map/towns.json";

import { layOutLabels } from "./layOutLabels";

// Matches .town-label in map.css.
const LABEL_FONT = "12px system-ui, sans-serif";

/** Returns the towns in view, largest first, with their positions in pixels. */
export function findVisibleTowns(map) {
  const bounds = map.getBounds();
  const center = map.getCenter();
  return towns
    .filter(([, lat]) => lat > bounds.getSouth() && lat < bounds.getNorth())
    .map(([name, lat, lon]) => ({
      name,
      // The world repeats at the antimeridian: take the copy nearest to the centre.
      position: [lat, lon + 360 * Math.round((center.lng - lon) / 360)],
    }))
    .filter(({ position }) => bounds.contains(position))
    .map((town) => ({
      ...town,
      ...map.latLngToContainerPoint(town.position),
      distanceM: center.distanceTo(town.position),
    }));
}

function createLabel(name, side, position) {
  const text = document.createElement("span");
  text.textContent = name;
  const icon = divIcon({
    html: text,
    className: `town-label town-label-${side}`,
    iconSize: [0, 0],
  });
  return marker(position, { icon, interactive: false, keyboard: false });
}

/** Returns a layer with the town names that fit the current view of `map`. */
export function createTownLayer(map) {
  const context = document.createElement("canvas").getContext("2d");
  context.font = LABEL_FONT;

  const labels = layOutLabels({
    towns: findVisibleTowns(map),
    size: map.getSize(),
    measureWidth: (name) => context.measureText(name).width,
  });
  return layerGroup(
    labels.map(({ town, side }) =>
      createLabel(
        town.name,
        side,
        side === "marker" ? map.getCenter() : town.position,
      ),
    ),
  );
}
