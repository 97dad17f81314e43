.store-map,
.store-map .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--sunken);
  font:
    10px / 14px system-ui,
    sans-serif;
}

.store-map :focus-visible {
  outline: 2px solid var(--pole);
  outline-offset: -2px;
  border-radius: 6px;
}

.store-map[data-dark='true'] img.leaflet-tile {
  filter: invert(1) hue-rotate(180deg) brightness(0.85) saturate(0.5);
}

/* The empty corners of a marker's box must not cover its neighbours. */
.store-map .leaflet-marker-icon.store-map-marker {
  pointer-events: none;
}

.store-map-marker [data-marker] > * {
  pointer-events: auto;
}

.store-map-marker > div,
.store-map-marker [data-marker] {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.store-map-paper .leaflet-tile {
  --rule: color-mix(in srgb, var(--outline) 15%, transparent);
  background:
    linear-gradient(var(--rule) 1px, transparent 0) 0 0 / 128px 128px,
    linear-gradient(90deg, var(--rule) 1px, transparent 0) 0 0 / 128px 128px,
    linear-gradient(var(--rule) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--rule) 1px, transparent 0) 0 0 / 32px 32px;
}

.store-map-ring {
  stroke: var(--pole);
  stroke-width: 1;
  stroke-opacity: 0.5;
  fill: var(--pole);
  fill-opacity: 0.025;
}

.store-map-ring-label {
  color: var(--pole);
  font-weight: 600;
  text-align: center;
}

.store-map-ring-label span {
  padding: 0 3px;
  border-radius: 3px;
  background: var(--paper);
}

.store-map .leaflet-control-scale-line {
  border-color: var(--ink);
  border-width: 0 1px 1px;
  background: var(--sunken);
  color: var(--ink);
  text-shadow: none;
}

.store-map .leaflet-container .leaflet-control-attribution,
.store-map .leaflet-control-attribution a {
  background: var(--card);
  color: var(--inkSoft);
}
