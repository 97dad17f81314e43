/* Of no specificity, so that the navigation can shape it like its tabs. */
:where(.language) {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: var(--controlRadius);

  & svg {
    color: var(--inkSoft);
    font-size: 1rem;
  }

  &:is(:hover, :active) {
    background: color-mix(in srgb, var(--ink) 10%, transparent);
  }

  &:has(:focus-visible) {
    outline: 3px solid var(--pole);
  }

  & select {
    position: absolute;
    inset: 0;
    width: 100%;
    background: var(--card);
    opacity: 0;
    cursor: pointer;
  }
}
