.search {
  max-width: 24rem;
}

.email {
  display: block;
  min-width: 11rem;
  overflow-wrap: anywhere;
}

.roles {
  display: grid;
  gap: 4px;

  & legend {
    margin-bottom: 4px;
    font: var(--label);
  }
}
