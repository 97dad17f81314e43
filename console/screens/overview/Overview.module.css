.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  & > div {
    flex: 0 1 17rem;
  }

  & > p {
    margin-left: auto;
  }
}

.wait {
  white-space: nowrap;
}

/* Seven columns have to fit an upright tablet. */
.overview th > button {
  @media (width < 68.75em) {
    flex-wrap: wrap;
    column-gap: 0;
    width: min-content;

    [data-align='end'] > & {
      justify-content: flex-end;
    }
  }
}
