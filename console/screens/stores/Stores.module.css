.filters {
  display: grid;
  grid-template-columns: minmax(0, 24rem) minmax(8rem, 11rem) minmax(max-content, 1fr);
  align-items: center;
  gap: 12px;

  & > p {
    min-width: 5rem;
    text-align: end;
  }

  @media (width < 40em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.name {
  min-width: 10rem;
  overflow-wrap: anywhere;

  & a {
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }

  tr:hover & a {
    text-decoration: underline;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(27rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.day {
  display: grid;
  grid-template-columns: 7.25rem minmax(0, 1fr) auto;
  align-items: start;
  padding-block: 8px;
  border-top: 1px solid var(--line);

  & > strong,
  & p:first-child {
    line-height: var(--controlHeight);
  }

  &[data-invalid='true'] input {
    border-color: var(--accent);
  }

  @media (width < 40em) {
    grid-template-columns: minmax(0, 1fr) auto;

    & > strong {
      grid-column: 1 / -1;
      line-height: 2rem;
    }
  }
}

.dates .day {
  grid-template-columns: 10.5rem minmax(0, 1fr) auto;
  column-gap: 8px;

  @media (width < 40em) {
    grid-template-columns: minmax(0, 1fr) auto;
    row-gap: 8px;

    & > div:first-of-type {
      grid-column: 1 / -1;
    }
  }
}

.monthly {
  display: grid;
  grid-template-columns: minmax(0, 7rem) minmax(0, 11rem) auto;
  justify-content: start;
  gap: 8px;
}

.ranges {
  display: grid;
  gap: 8px;
}

.range {
  display: grid;
  grid-template-columns: minmax(0, 6rem) auto minmax(0, 6rem) auto;
  align-items: center;
  justify-content: start;
  gap: 6px;

  & input {
    padding-inline: 4px;
    font-variant-numeric: tabular-nums;
    text-align: center;
  }
}

.addDates {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;

  & > div {
    flex: 1 1 9.5rem;
  }
}

.map {
  display: grid;
  place-items: center;
  height: 15rem;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--controlRadius);
  background: var(--paper);
  color: var(--inkSoft);
  text-align: center;
  isolation: isolate;

  & :global(.leaflet-container) {
    width: 100%;
    height: 100%;
    background:
      linear-gradient(var(--line) 1px, transparent 0) center / 40px 40px,
      linear-gradient(90deg, var(--line) 1px, transparent 0) center / 40px 40px;
    font: var(--caption);
  }

  & :global(:is(.leaflet-bar a, .leaflet-tooltip, .leaflet-control-scale-line, .leaflet-control-attribution)) {
    background: var(--card);
    box-shadow: none;
    color: var(--ink);
    text-shadow: none;
  }

  & :global(.leaflet-bar.leaflet-control a) {
    width: 44px;
    height: 44px;
    border-color: var(--line);
    line-height: 44px;
  }

  & :global(.leaflet-tooltip) {
    padding: 2px 6px;
    border-color: var(--line);

    &::before {
      display: none;
    }
  }
}

.pin::before {
  position: absolute;
  inset: 0;
  border: 9px solid var(--accent);
  border-radius: 50% 50% 0;
  background: var(--card);
  content: '';
  rotate: 45deg;
}

.neighbour {
  fill: var(--pole);
  fill-opacity: 1;
  stroke: var(--card);
  stroke-width: 2;
}
