import {
  circle,
  circleMarker,
  control,
  latLng,
  layerGroup,
  map as createLeafletMap,
} from "leaflet";

import { createTileLayer } from "./createTileLayer";
import { createTownLayer, findVisibleTowns } from "./createTownLayer";

const MIN_ZOOM = 2;
const DEFAULT_ZOOM = 7;
// The source data is drawn at 1:10 million and would mislead any closer.
const MAX_ZOOM = 9;
const MIN_VISIBLE_TOWN_COUNT = 3;

/** Centres `map` on the fix, far enough out to show its accuracy circle and some towns. */
function frameFix(map, { lat, lon, accuracyM }) {
  const center = latLng(lat, lon);
  const accuracyZoom = map.getBoundsZoom(center.toBounds(2 * (accuracyM || 1)));
  map.setView(center, Math.min(DEFAULT_ZOOM, accuracyZoom), { animate: false });
  while (
    map.getZoom() > MIN_ZOOM &&
    findVisibleTowns(map).length < MIN_VISIBLE_TOWN_COUNT
  ) {
    map.zoomOut(1, { animate: false });
  }
}

function createFixLayer({ lat, lon, accuracyM }, colors) {
  const style = { interactive: false, fillColor: colors.marker };
  return layerGroup([
    circle([lat, lon], {
      ...style,
      radius: accuracyM ?? 0,
      color: colors.marker,
      weight: 1,
      fillOpacity: 0.12,
    }),
    circleMarker([lat, lon], {
      ...style,
      radius: 18,
      stroke: false,
      fillOpacity: 0.18,
    }),
    circleMarker([lat, lon], {
      ...style,
      radius: 8,
      color: colors.markerOutline,
      weight: 3,
      fillOpacity: 1,
    }),
  ]);
}

/** Draws a map in `element` that zooms around the fix and cannot be panned away from it. */
export function createMap(element, colors) {
  const map = createLeafletMap(element, {
    center: [0, 0],
    zoom: DEFAULT_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    zoomControl: false,
    dragging: false,
    boxZoom: false,
    keyboard: false,
    trackResize: false,
    fadeAnimation: false,
    touchZoom: "center",
    doubleClickZoom: "center",
    scrollWheelZoom: "center",
  });
  const fixLayers = layerGroup().addTo(map);
  const townLayers = layerGroup().addTo(map);
  control.scale({ position: "topleft", imperial: false }).addTo(map);
  createTileLayer(colors).addTo(map);

  map.on("moveend", () =>
    townLayers.clearLayers().addLayer(createTownLayer(map)),
  );
  // Leaflet only tracks the window, but the element also resizes with the panel below it.
  const resizeObserver = new ResizeObserver(() => map.invalidateSize());
  resizeObserver.observe(element);

  return {
    showFix(fix) {
      frameFix(map, fix);
      fixLayers.clearLayers().addLayer(createFixLayer(fix, colors));
    },
    dispose() {
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
