.count {
  display: inline-block;
  min-width: 1.5rem;
  font: var(--heading);
  vertical-align: -2px;
}

/* On a tablet the minutes go under the count, to leave room for the other columns. */
@media (width < 68.75em) {
  .count {
    display: block;
  }
}
