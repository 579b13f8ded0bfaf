"use dom";

import "leaflet/dist/leaflet.css";
import "./map.css";

import { useEffect, useRef } from "react";

import { createMap } from "./createMap";
import { MAP_COLORS } from "./mapColors";

// Runs in a WebView, from a bundle of its own. The tiles are imported rather than fetched
// because a release build loads this page from file://.
export default function OfflineMap({ lat, lon, accuracyM, colorScheme }) {
  const elementRef = useRef(null);
  const mapRef = useRef(null);
  const colors = MAP_COLORS[colorScheme];

  useEffect(() => {
    mapRef.current = createMap(elementRef.current, colors);
    return mapRef.current.dispose;
  }, [colors]);

  // Depends on `colors` because the effect above replaces the map when they change.
  useEffect(() => {
    mapRef.current.showFix({ lat, lon, accuracyM });
  }, [lat, lon, accuracyM, colors]);

  return (
    <div
      className="offline-map"
      style={{
        "--water": colors.water,
        "--land": colors.land,
        "--label": colors.label,
        "--nearest-label": colors.nearestLabel,
      }}
    >
      <div ref={elementRef} />
    </div>
  );
}
