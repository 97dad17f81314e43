.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font: var(--heading);
  letter-spacing: 0.02em;
  text-transform: uppercase;
}

.pole {
  flex: none;
  width: 16px;
  height: 44px;
  border: 2px solid var(--ink);
  border-radius: 8px;
  background: repeating-linear-gradient(
    -35deg,
    var(--accent) 0 5px,
    var(--ink) 5px 10px,
    var(--pole) 10px 15px,
    var(--ink) 15px 20px
  );
}

.doorway {
  display: grid;
  place-content: center stretch;
  justify-items: center;
  gap: 12px;
  min-height: 100dvh;
  padding: 16px;
}

.ticket {
  width: min(28rem, 100%);
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);

  & > * {
    padding: 24px;
  }

  & > [data-signboard] {
    background: var(--signboard);
    color: var(--ink);
  }

  & > :last-child {
    border-top: 2px dashed var(--line);
  }
}
