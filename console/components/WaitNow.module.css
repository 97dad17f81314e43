.count {
  display: inline-block;
  min-width: 1.5rem;
  font: var(--heading);
  vertical-align: -2px;
}
