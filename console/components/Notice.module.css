.notice,
.badge {
  --tone: var(--inkSoft);
  background: var(--sunken);

  &[data-tone='good'] {
    --tone: var(--good);
    background: var(--goodSoft);
  }

  &[data-tone='warn'] {
    --tone: var(--warn);
    background: var(--warnSoft);
  }

  &[data-tone='bad'] {
    --tone: var(--accent);
    background: var(--accentSoft);
  }
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 16px;
  padding: 12px 16px;
  border-radius: var(--controlRadius);
}

.message {
  display: flex;
  flex: 1 1 12rem;
  gap: 12px;
  min-width: 0;

  & > svg {
    margin-top: 1px;
    color: var(--tone);
  }

  & > div {
    min-width: 0;
  }

  & > div > strong:first-child {
    display: block;
  }
}

.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  color: var(--tone);
  font: var(--caption);
  font-weight: 600;
  white-space: nowrap;
}

.toasts {
  position: fixed;
  z-index: 1200;
  top: 16px;
  left: 50%;
  display: grid;
  gap: 8px;
  width: min(26rem, 100% - 32px);
  translate: -50%;

  & .notice {
    flex-wrap: nowrap;
    padding: 4px 4px 4px 16px;
    border: 1px solid var(--tone);
    animation: arrive 0.2s ease-out;
  }
}

@keyframes arrive {
  from {
    translate: 0 -12px;
  }
}
