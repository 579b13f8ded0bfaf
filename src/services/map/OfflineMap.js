"use dom";

import "leaflet/dist/leaflet.css";
import "./map.css";

import { useEffect, useRef } from "react";

import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";

import { createMap } from "./createMap";

// Runs in a WebView, from a bundle of its own. The tiles are imported rather than fetched
// because a release build loads this page from file://.
export default function OfflineMap({ lat, lon, accuracyM, colorScheme }) {
  const elementRef = useRef(null);
  const mapRef = useRef(null);
  const palette = colorScheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  const colors = palette.map;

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
        "--marker-label": palette.colors.text,
      }}
    >
      <div ref={elementRef} />
    </div>
  );
}
