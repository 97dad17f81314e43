.guide {
  display: grid;
  gap: 12px;
  max-width: 44rem;

  & h2:not(:first-child) {
    margin-top: 20px;
  }

  & :is(ul, ol) {
    display: grid;
    gap: 4px;
    margin: 0;
  }

  & table {
    border-collapse: collapse;
  }

  & th {
    color: var(--inkSoft);
    font: var(--label);
  }

  & :is(th, td) {
    padding: 8px 16px 8px 0;
    border-bottom: 1px solid var(--line);
    text-align: start;
    vertical-align: top;
  }
}
