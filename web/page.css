@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../build/fonts/titles.woff2');
  /* On a slow line the first screen does not wait for it. */
  font-display: swap;
}

@font-face {
  font-family: MaterialCommunityIcons;
  src: url('../build/fonts/icons.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f6f1e7, #14181f);
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid light-dark(#24508f, #8fb4ee);
  outline-offset: -2px;
}

/* Japanese has no spaces, and would otherwise break in the middle of a word. */
:lang(ja) {
  word-break: auto-phrase;
  line-break: strict;
}
