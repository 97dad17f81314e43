.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 80rem;
  margin-inline: auto;
  padding: 32px;

  @media (width < 68.75em) {
    padding: 24px;
  }

  @media (width < 40em) {
    padding: 16px;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;

  & > :first-child {
    display: grid;
    flex: 1 1 14rem;
    gap: 4px;
    min-width: 0;
    overflow-wrap: anywhere;
  }
}

.page > .header {
  align-items: flex-end;
  padding-bottom: 16px;
  border-bottom: 2px solid var(--ink);
}

.back {
  display: flex;
  align-items: center;
  justify-self: start;
  min-height: 44px;
  margin: -20px 0 -8px -4px;
  font: var(--label);
  text-decoration: none;
}

.card {
  min-width: 0;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);

  @media (width < 40em) {
    padding: 16px;
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  border: 1px dashed var(--outline);
  border-radius: var(--cardRadius);
  text-align: center;

  & > svg {
    color: var(--inkSoft);
    font-size: 1.75rem;
    stroke-width: 1.5;
  }

  & p {
    max-width: 30rem;
  }

  & > div {
    justify-content: center;
    margin-top: 8px;
  }
}

.loading {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding: 64px 0;
  color: var(--inkSoft);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 48px;

  & dt {
    color: var(--inkSoft);
    font: var(--label);
  }

  & dd {
    font: var(--hero);
  }
}

.storeSelect {
  width: min(20rem, 100vw - 32px);
}

.saveBar {
  position: sticky;
  z-index: 1050;
  bottom: 0;
  gap: 8px;
  padding-block: 12px;
  border-top: 1px solid var(--outline);
  background: var(--paper);

  & p {
    margin-right: auto;
    color: var(--warn);
    font: var(--label);
  }

  /* On a phone it would cover a third of the form. */
  @media (width < 40em) {
    position: static;
  }
}
