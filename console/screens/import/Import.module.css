.legend {
  margin-bottom: 8px;
  font: var(--label);
}

.kinds {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(12.5rem, 100%), 1fr));
  gap: 16px;

  & label {
    padding: 16px;
    border: 1px solid var(--outline);
    border-radius: var(--cardRadius);
    background: var(--card);
    font-weight: 600;

    &:has(:checked) {
      border-color: var(--accent);
      background: var(--accentSoft);
    }
  }

  & span span {
    display: block;
  }
}

.review {
  display: flex;
  flex-direction: column;
  gap: 24px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12.25rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.sampleCell {
  max-width: 16rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.values {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(8rem, 1fr);
  align-items: baseline;
  gap: 2px 16px;
  margin: 0;
  font: var(--caption);

  & dt {
    color: var(--inkSoft);
  }

  & dd {
    margin: 0;
    overflow-wrap: anywhere;
  }
}

.fileName {
  overflow-wrap: anywhere;
}

.status {
  display: grid;
  flex: 1 1 14rem;
  gap: 4px;
  color: var(--inkSoft);
  font: var(--label);

  &[data-blocked='true'] {
    color: var(--accent);
  }

  & progress {
    width: min(24rem, 100%);
  }
}
