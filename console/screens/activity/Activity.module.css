.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(10rem, 100%), 1fr));
  align-items: start;
  gap: 12px 16px;

  /* Three to a row would part the two dates. */
  @media (40em <= width < 68.75em) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.entry {
  display: flex;
  align-items: flex-start;
  gap: 12px;

  /* A table gives a cell with a button less padding. */
  &:has(button) {
    padding-top: 8px;
  }

  & img {
    flex: none;
    width: 48px;
    height: 60px;
    border-radius: var(--controlRadius);
    background: var(--sunken);
    object-fit: cover;
  }

  & button {
    min-height: 44px;
    margin-left: -12px;
    padding-inline: 12px;
  }
}

.changes {
  display: grid;
  gap: 4px;
  margin-top: 6px;
  padding-left: 12px;
  border-left: 2px solid var(--line);
  font: var(--caption);

  & > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 12px;
  }

  & dt {
    font-weight: 600;
  }

  & dd {
    white-space: pre-line;
  }

  & svg {
    margin-inline: 4px;
    vertical-align: text-bottom;
  }
}
