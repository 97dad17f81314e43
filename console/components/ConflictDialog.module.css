.part {
  display: grid;
  gap: 4px;
  padding: 12px 16px;
  border-radius: var(--controlRadius);
  background: var(--paper);
  overflow-wrap: anywhere;
}

.passage {
  max-height: 9rem;
  padding: 8px 12px;
  overflow: auto;
  border: 1px solid var(--line);
  border-radius: var(--controlRadius);
  background: var(--card);
  white-space: pre-line;
}
