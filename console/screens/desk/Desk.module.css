.desk {
  display: grid;
  grid-template:
    'ticket status' minmax(10rem, auto) 'ticket shortcuts' 1fr 'cards cards' auto / minmax(0, 3fr)
    minmax(0, 2fr);
  gap: 16px 24px;

  /* An upright tablet shows everything at once. */
  @media (width < 60em) {
    grid-template: 'ticket shortcuts' 'status status' minmax(7rem, auto) 'cards cards' / minmax(0, 3fr) minmax(0, 2fr);
    gap: 12px;
  }

  @media (width < 40em) {
    grid-template: 'ticket' 'status' minmax(7.5rem, auto) 'shortcuts' 'cards' / minmax(0, 1fr);
  }
}

.ticket {
  display: grid;
  grid-area: ticket;
  grid-template: auto 1fr auto auto / minmax(0, 1fr);
  justify-items: center;
  gap: 16px;
  padding-top: 24px;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);
  container-type: inline-size;

  @media (width < 60em) {
    gap: 8px;
    padding-top: 16px;
  }

  [data-stale='true'] > & {
    border-color: var(--warn);
    outline: 3px solid var(--warn);
    outline-offset: -3px;
    background: var(--warnSoft);
  }

  & label {
    font: var(--heading);
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.stepper {
  display: grid;
  grid-template-columns: 1fr minmax(0, 1.6fr) 1fr;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding-inline: 4cqi;

  & button {
    aspect-ratio: 1;
    padding: 0;
    border: 2px solid var(--ink);
    border-radius: var(--cardRadius);
    font-size: 9cqi;
  }

  & input {
    width: 100%;
    height: 38cqi;
    padding: 0;
    border: 0;
    border-bottom: 2px dotted var(--outline);
    border-radius: 0;
    background: none;
    font: 600 32cqi / 1 var(--sign);
    text-align: center;

    &[data-long='true'] {
      font-size: 17cqi;
    }

    &[aria-invalid='true'] {
      color: var(--accent);
    }

    &::placeholder {
      color: var(--inkSoft);
    }
  }
}

.stub {
  width: 100%;
  margin-top: 8px;
  padding: 4cqi;
  border-top: 2px dashed var(--line);

  & button {
    width: 100%;
    min-height: 5rem;
    font: var(--title);

    @media (width < 60em) {
      min-height: 4rem;
    }
  }
}

.status {
  display: grid;
  grid-area: status;

  & strong {
    font: var(--heading);
  }
}

.minutes {
  font: var(--heading);
}

.cards {
  display: flex;
  flex-wrap: wrap;
  grid-area: cards;
  gap: inherit;

  & > .card {
    flex: 1 1 16rem;
    gap: 8px;
    padding: 16px;
  }

  & > .feed {
    flex-basis: 24rem;
  }
}

.entryButtons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  & button {
    flex: 1 1 auto;
    min-height: 3.5rem;
    padding-inline: 8px;
  }
}

.smallStepper {
  display: flex;
  align-items: center;
  gap: 16px;

  & button {
    width: 4.5rem;
    max-width: 30%;
    min-height: 3.5rem;
    font-size: 1.25rem;
  }

  & output {
    min-width: 2ch;
    font: var(--hero);
    text-align: center;
  }
}

.shortcuts {
  display: grid;
  grid-area: shortcuts;
  grid-template: auto repeat(3, 1fr) / repeat(4, 1fr);
  gap: 8px;

  @media (40em <= width < 60em) {
    grid-template: auto repeat(4, 1fr) / repeat(3, 1fr);
  }

  & p {
    grid-column: 1 / -1;
    font: var(--label);
  }

  & button {
    min-height: 4rem;
    padding: 0;
    font: 600 2rem var(--sign);
  }

  & button[aria-pressed='true'] {
    background: var(--ink);
    color: var(--paper);
  }
}
