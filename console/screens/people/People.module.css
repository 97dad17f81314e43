.search {
  max-width: 24rem;
}
