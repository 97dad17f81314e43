.scroller {
  position: relative;
  overflow-x: auto;
}

.chart {
  width: 100%;
  border-spacing: 0;

  & :is(th, td) {
    position: relative;
    padding: 0;
    text-align: center;
  }

  & thead th {
    min-width: 4.5rem;
    padding: 0 0.5em 8px;
    color: var(--inkSoft);
    font: var(--caption);
    white-space: nowrap;
  }

  & tbody :is(th, td) {
    border-top: 1px solid var(--line);
  }

  & th:first-child {
    position: sticky;
    z-index: 1;
    left: 0;
    width: 8rem;
    min-width: 8rem;
    padding-left: 0;
    background: var(--card);
    text-align: start;
  }

  & tbody th {
    font-weight: 600;

    & span {
      display: block;
    }
  }

  & svg {
    display: block;
    width: 100%;
    contain: inline-size;
  }

  & line {
    stroke: var(--ink);
    stroke-width: 2;
  }

  & :is(circle, text) {
    fill: var(--ink);
  }

  & text {
    font: 600 1.0625rem var(--sign);
    text-anchor: middle;
  }

  & td:last-child :is(circle, text) {
    fill: var(--pole);
  }
}

.comments {
  margin: 0;
  padding: 0;
  columns: 22rem;
  column-gap: 32px;
  list-style: none;

  & li {
    display: flex;
    align-items: flex-start;
    gap: 8px;
    border-top: 1px solid var(--line);
    break-inside: avoid;
  }

  & p {
    flex: 1;
    padding-block: 12px;
  }
}

.comments p,
.quote {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.quote {
  margin: 0;
  padding: 12px 16px;
  border-radius: var(--controlRadius);
  background: var(--sunken);
}

.hidden summary {
  padding-block: 13px;
  color: var(--inkSoft);
  font: var(--label);
  cursor: pointer;
}
