.shell {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
  min-height: 100dvh;
}

.signboard {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100dvh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  background: var(--signboard);
  color: var(--ink);

  & > p {
    padding-inline: 12px;
  }

  & nav {
    display: grid;
    gap: 2px;
  }
}

.tab {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 4px 12px;
  border: 0;
  border-radius: var(--controlRadius);
  background: none;
  color: var(--ink);
  font: var(--body);
  text-decoration: none;
  cursor: pointer;

  & svg {
    color: var(--inkSoft);
    font-size: 1rem;
  }

  &:is(:hover, :active) {
    background: color-mix(in srgb, var(--ink) 10%, transparent);
  }

  /* So that an admin's pages all fit a laptop's screen. */
  @media (pointer: fine) {
    min-height: 36px;
  }

  &[aria-current] {
    background: var(--ink);
    color: var(--paper);
    font-weight: 600;

    & svg {
      color: inherit;
    }
  }
}

.account {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--line);

  & p {
    padding: 0 12px 4px;
    overflow-wrap: anywhere;
  }

  & strong {
    display: block;
    color: var(--ink);
  }
}

/* A rail on a tablet. */
@media (width < 68.75em) {
  .shell {
    grid-template-columns: 5.75rem minmax(0, 1fr);
  }

  .signboard {
    gap: 12px;
    padding: 16px 6px 6px;

    & > p {
      justify-content: center;
    }

    & > p > :last-child {
      display: none;
    }
  }

  .tab,
  .language {
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    min-height: 3.5rem;
    padding: 4px 2px;
    text-align: center;
    font: var(--caption);
  }

  .account {
    padding-top: 6px;

    & p {
      display: none;
    }
  }
}

/* A strip that scrolls sideways on a phone. */
@media (width < 40em) {
  .shell {
    display: block;
  }

  .signboard {
    position: static;
    flex-direction: row;
    align-items: center;
    gap: 2px;
    height: auto;
    padding: 6px;

    & nav {
      display: flex;
    }
  }

  .tab,
  .language {
    flex: none;
    width: auto;
    min-width: 4.25rem;
    padding-inline: 8px;
    white-space: nowrap;
  }

  .account {
    display: flex;
    margin: 0 0 0 auto;
    padding: 0;
    border: 0;
  }
}
