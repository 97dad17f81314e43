.dialog {
  width: min(34rem, 100% - 32px);
  max-height: 84dvh;
  margin-top: 10dvh;
  padding: 24px;
  scroll-padding-bottom: 96px;
  border: 1px solid var(--outline);
  border-radius: var(--cardRadius);
  background: var(--card);
  color: var(--ink);

  &::backdrop {
    background: var(--scrim);
  }

  /* A choice made now would seem to count, and would not be sent. */
  &[aria-busy='true'] form > :not(.actions) {
    pointer-events: none;
  }
}

.actions {
  position: sticky;
  bottom: -24px;
  justify-content: flex-end;
  margin: -4px 0 -24px;
  padding: 12px 0 24px;
  background: var(--card);

  /* An open list needs the room. */
  .dialog:has([aria-expanded='true']) & {
    position: static;
  }
}
