.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: var(--controlHeight);
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--controlRadius);
  background: var(--card);
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  user-select: none;

  &:active {
    background: var(--sunken);
  }

  @media (hover: hover) {
    &:hover {
      background: var(--sunken);
    }
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }

  &[aria-disabled='true'] {
    cursor: progress;
  }
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--onAccent);

  &:is(:hover, :active) {
    background: color-mix(in srgb, var(--accent) 85%, var(--ink));
  }
}

.button.primary:disabled {
  background: var(--sunken);
  color: var(--inkSoft);
  opacity: 1;
}

.danger {
  border-color: var(--accent);
  color: var(--accent);
}

.quiet {
  padding-inline: 12px;
  border-color: transparent;
  background: none;
  color: var(--pole);
}

.iconOnly {
  width: var(--controlHeight);
  padding: 0;
  color: inherit;
}

.spinner {
  animation: spin 0.9s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
