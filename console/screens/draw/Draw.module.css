.layout {
  display: grid;
  grid-template-columns: 17rem minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.months {
  display: flex;
  flex-direction: column;
  max-height: 36rem;
  overflow: auto;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);

  & a {
    display: grid;
    flex: none;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 4px 12px;
    padding: 12px 16px 12px 12px;
    border-left: 4px solid transparent;
    color: inherit;
    text-decoration: none;
    outline-offset: -3px;
  }

  & a + a {
    border-top: 1px solid var(--line);
  }

  & a:is(:hover, :active) {
    background: var(--paper);
  }

  & a[aria-current] {
    border-left-color: var(--accent);
    background: var(--accentSoft);
  }

  & strong {
    grid-column: 1 / -1;
    font: var(--heading);
  }
}

@media (width < 60em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .months {
    flex-direction: row;

    & a:any-link {
      flex-grow: 1;
      grid-template-columns: auto;
      justify-items: start;
      border-top: 0;
    }
  }
}

.prizes {
  display: grid;
  grid-template-columns: repeat(var(--languages), minmax(0, 1fr)) minmax(4rem, 14%) auto;
  gap: 8px;

  & > span {
    margin-bottom: -4px;
    font: var(--label);
  }

  & > div {
    display: contents;
  }
}

.saveActions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-left: auto;
}

.prizeList {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;

  & li {
    padding-block: 8px;
    border-top: 1px solid var(--line);
  }
}
