.drop {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 24px;
  padding: 32px 24px;
  border: 1px dashed var(--outline);
  border-radius: var(--cardRadius);

  & > div {
    display: grid;
    flex: 1 1 16rem;
    gap: 4px;
  }

  &[data-over='true'] {
    border: 1px solid var(--pole);
    background: var(--sunken);
  }
}
