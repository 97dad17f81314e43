.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  & > div {
    flex: 0 1 24rem;
  }
}

/* Seven columns have to fit an upright tablet. */
.overview th > button {
  @media (width < 68.75em) {
    flex-wrap: wrap;
    column-gap: 0;
    width: min-content;
  }
}
