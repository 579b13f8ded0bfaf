.offline-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.offline-map > .leaflet-container {
  height: 100%;
  background: var(--water);
}

.offline-map .town-label span {
  position: absolute;
  top: -8px;
  font:
    12px/16px system-ui,
    sans-serif;
  white-space: nowrap;
  color: var(--label);
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 3px var(--land);
}

.offline-map .town-label:not(.town-label-marker)::before {
  content: "";
  position: absolute;
  inset: -2.5px;
  border-radius: 50%;
  background: var(--label);
}

.offline-map .town-label-right span {
  left: 6px;
}

.offline-map .town-label-left span {
  right: 6px;
}

.offline-map .town-label-marker span {
  top: -38px;
  transform: translateX(-50%);
  font-size: 14px;
  font-weight: 700;
  color: var(--marker-label);
}

.offline-map .leaflet-control-scale-line {
  margin-left: 6px;
  border: solid var(--label);
  border-width: 0 1px 1px;
  background: none;
  font:
    11px/14px system-ui,
    sans-serif;
  color: var(--label);
  text-shadow: none;
}
