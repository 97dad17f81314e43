.filters {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(11rem, 100%), 1fr));
  gap: 16px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.tile {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 8px 12px;
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);

  & > p {
    grid-column: 1 / -1;
  }

  &[data-active='false'] img {
    opacity: 0.4;
  }
}

.picture {
  position: relative;
  display: grid;
  grid-row: span 3;
  place-items: center;
  overflow: hidden;
  border-radius: var(--controlRadius);
  background: var(--sunken);
  color: var(--inkSoft);

  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  & > div {
    position: absolute;
    inset: 8px auto auto 8px;
  }
}

.fileName {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: var(--label);

  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
