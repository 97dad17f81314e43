.dialog {
  width: min(34rem, 100% - 32px);
  max-height: 84dvh;
  margin-top: 10dvh;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: var(--cardRadius);
  background: var(--card);
  color: var(--ink);

  &::backdrop {
    background: var(--scrim);
  }
}

.actions {
  justify-content: flex-end;
  margin-top: 8px;
}
