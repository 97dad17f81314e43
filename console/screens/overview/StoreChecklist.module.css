.checklist {
  display: grid;
  gap: 8px;
}

/* One height, so that the dialog's buttons stay put while a search narrows it. */
.list {
  height: 11rem;
  padding: 4px 12px;
  overflow-y: auto;
  border: 1px solid var(--outline);
  border-radius: var(--controlRadius);
  overflow-wrap: anywhere;
}
