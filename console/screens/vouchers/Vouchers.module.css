.column {
  display: grid;
  grid-template-columns: minmax(0, 44rem);
  gap: 24px;
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 8rem;
  align-items: start;
  gap: 12px;

  & input {
    height: 4rem;
    font: var(--title);
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  & > button {
    height: 4rem;
    margin-top: calc(1.125rem + 4px);
  }

  @media (width < 40em) {
    grid-template-columns: minmax(0, 1fr);

    & > button {
      margin-top: 0;
    }
  }
}

.voucher {
  overflow: hidden;

  & > div {
    position: relative;
    padding: 24px;
    border: 1px solid var(--line);
    background: var(--card);
  }

  & > div:first-child {
    display: grid;
    gap: 4px;
    border-bottom: 0;
    border-radius: var(--cardRadius) var(--cardRadius) 0 0;
  }

  /* The stub, below a perforation with a notch at each end. */
  & > div + div {
    border-top: 2px dashed var(--line);
    border-radius: 0 0 var(--cardRadius) var(--cardRadius);

    &::before,
    &::after {
      position: absolute;
      top: -13px;
      width: 24px;
      height: 24px;
      border: 1px solid var(--line);
      border-radius: 50%;
      background: var(--paper);
      content: '';
    }

    &::before {
      left: -13px;
    }

    &::after {
      right: -13px;
    }

    & button {
      min-height: 4rem;
    }
  }

  & > div h2 {
    font: var(--title);
    overflow-wrap: anywhere;
  }
}

.code {
  font: var(--heading);
  letter-spacing: 0.08em;
}
