.store-map,
.store-map .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--sunken);
  font-family: system-ui, sans-serif;
}

.store-map :focus-visible {
  outline: 2px solid var(--pole);
  outline-offset: -2px;
  border-radius: 6px;
}

.store-map[data-dark='true'] img.leaflet-tile {
  filter: invert(1) hue-rotate(180deg) brightness(0.85) saturate(0.5);
}

.store-map-marker > div {
  display: grid;
  height: 100%;
}

.store-map-paper {
  --rule: color-mix(in srgb, var(--outline) 16%, transparent);
  box-sizing: border-box;
  padding: 2px 5px;
  border: solid color-mix(in srgb, var(--outline) 45%, transparent);
  border-width: 1px 0 0 1px;
  background:
    linear-gradient(var(--rule) 1px, transparent 0) -1px -1px / 32px 32px,
    linear-gradient(90deg, var(--rule) 1px, transparent 0) -1px -1px / 32px 32px;
  color: var(--inkSoft);
  font-size: 9px;
  letter-spacing: 0.04em;
}

.store-map-ring {
  stroke: var(--pole);
  stroke-width: 1;
  stroke-opacity: 0.55;
  stroke-dasharray: 2 4;
  fill: var(--card);
  fill-opacity: 0.2;
}

.store-map .store-map-ring-label {
  padding: 0 3px;
  border: 0;
  box-shadow: none;
  background: var(--paper);
  color: var(--pole);
  font-size: 10px;
  font-weight: 600;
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
