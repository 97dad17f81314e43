@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

:root {
  --system: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --sign: 'Barlow Condensed', var(--system);
  --hero: 600 3.5rem / 3.75rem var(--sign);
  --title: 600 2rem / 2.25rem var(--sign);
  --heading: 600 1.375rem / 1.625rem var(--sign);
  --body: 400 1rem / 1.375rem var(--system);
  --label: 600 0.875rem / 1.125rem var(--system);
  --caption: 400 0.8125rem / 1.125rem var(--system);
  --controlRadius: 6px;
  --cardRadius: 10px;
  --controlHeight: 3rem;
  color-scheme: light dark;
  accent-color: var(--accent);
  scroll-padding-block: 24px 112px;
}

/* Japanese needs more room between lines, and the signboard face has no kana. */
:root:lang(ja) {
  --system: system-ui, -apple-system, 'Hiragino Sans', 'Yu Gothic UI', 'Noto Sans CJK JP', Meiryo, sans-serif;
  --title: 600 1.625rem / 2.25rem var(--system);
  --heading: 600 1.1875rem / 1.625rem var(--system);
  --body: 400 1rem / 1.5rem var(--system);
  --caption: 400 0.8125rem / 1.25rem var(--system);
  line-break: strict;

  & :is(h1, h2, p, button, label, table, [role='status'], [role='alert']) {
    word-break: auto-phrase;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

body {
  background: var(--paper);
  color: var(--ink);
  font: var(--body);
  overflow-wrap: break-word;
}

h1 {
  font: var(--title);
}

h2 {
  font: var(--heading);
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--pole);
  text-underline-offset: 3px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

:focus-visible {
  outline: 3px solid var(--pole);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: 0;
}

.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

/* In a table cell: wide enough to read, and never widened by one long word. */
.cellText {
  min-width: 11rem;
  overflow-wrap: anywhere;
}

.soft {
  color: var(--inkSoft);
}

.caption {
  color: var(--inkSoft);
  font: var(--caption);
}

.visuallyHidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
