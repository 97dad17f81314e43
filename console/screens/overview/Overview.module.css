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
