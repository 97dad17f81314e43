.frame {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--cardRadius);
  background: var(--card);
}

.scroller {
  position: relative;
  overflow-x: auto;
  /* A shadow at each edge that hides more. The first two layers scroll with the table, and cover it at the ends. */
  background:
    linear-gradient(var(--card) 0 0) left / 16px 100% no-repeat local,
    linear-gradient(var(--card) 0 0) right / 16px 100% no-repeat local,
    linear-gradient(to right, var(--line), transparent) left / 16px 100% no-repeat,
    linear-gradient(to left, var(--line), transparent) right / 16px 100% no-repeat;

  &:focus-visible {
    outline-offset: -3px;
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;

  & :is(th, td) {
    height: 3rem;
    padding: 8px 12px;
    text-align: start;

    &:first-child {
      padding-left: 16px;
    }

    &:last-child {
      padding-right: 16px;
    }

    &:has(button) {
      padding-block: 0;
    }

    &[data-align='end'] {
      text-align: end;
    }

    &[data-nowrap='true'] {
      white-space: nowrap;
    }

    @media (width < 68.75em) {
      padding-inline: 6px;

      &[data-wide-only='true'] {
        display: none;
      }
    }
  }

  & th {
    border-bottom: 1px solid var(--outline);
    color: var(--inkSoft);
    font: var(--label);

    &[data-nowrap='true'] {
      white-space: normal;
    }
  }

  & tr + tr td {
    border-top: 1px solid var(--line);
  }
}

.sort {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-width: 44px;
  min-height: 44px;
  padding: 4px 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;

  [aria-sort] > & {
    color: var(--ink);
  }
}

.opens {
  cursor: pointer;

  &:is(:hover, :active) {
    background: var(--paper);
  }
}

.pager {
  display: flex;
  align-items: center;
  padding: 4px 4px 4px 16px;
  border-top: 1px solid var(--line);

  & p {
    margin-right: auto;
  }
}
