.search {
  max-width: 24rem;
}

.roles {
  display: grid;
  gap: 4px;

  & legend {
    margin-bottom: 4px;
    font: var(--label);
  }
}
