.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.label {
  font: var(--label);
}

.control {
  width: 100%;
  min-height: var(--controlHeight);
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: var(--controlRadius);
  background: var(--card);
  resize: vertical;

  &:focus-visible {
    outline-offset: -1px;
  }

  &::placeholder {
    color: var(--inkSoft);
  }

  &[aria-invalid='true'] {
    border-color: var(--accent);
  }

  &:disabled {
    background: var(--sunken);
  }

  &:not(textarea) {
    padding-block: 0;
  }
}

.adorned {
  position: relative;
  display: grid;
  align-items: center;

  & > svg {
    position: absolute;
    right: 14px;
    pointer-events: none;
  }

  & > button {
    position: absolute;
    top: 0;
    right: 0;
    background: none;
  }

  & > .control {
    padding-right: var(--controlHeight);
    appearance: none;
    text-overflow: ellipsis;
  }

  & > ::-webkit-search-cancel-button {
    display: none;
  }
}

.error {
  display: flex;
  gap: 4px;
  color: var(--accent);
  font: var(--caption);
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;

  & input {
    flex: none;
    width: 1.375rem;
    height: 1.375rem;
    margin: 0;
  }

  & span span {
    display: block;
  }
}

.menu {
  position: absolute;
  z-index: 1100;
  top: calc(100% + 4px);
  right: 0;
  left: 0;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: var(--controlRadius);
  background: var(--card);

  & ul {
    max-height: min(18rem, 36vh);
    margin: 0;
    padding: 0;
    overflow-y: auto;
  }

  & li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 44px;
    padding: 8px 12px;
    cursor: pointer;
  }

  & li[data-highlighted='true'] {
    background: var(--sunken);
  }

  & li[aria-selected='true'] {
    font-weight: 600;
  }

  & p {
    padding: 8px 12px;
    background: var(--paper);
  }
}

/* A dialog would clip a floating list. */
dialog .menu {
  position: static;
  margin-top: 4px;

  & ul {
    max-height: 10rem;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;

  & li {
    display: flex;
    align-items: center;
    padding-left: 12px;
    border-radius: var(--controlRadius);
    background: var(--sunken);
    font: var(--label);
    overflow-wrap: anywhere;
  }

  & button {
    width: 44px;
    min-height: 44px;
  }
}

.choices {
  display: grid;
  gap: 4px;

  & legend {
    margin-bottom: 4px;
    font: var(--label);
  }
}
