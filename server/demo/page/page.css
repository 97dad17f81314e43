@font-face {
  font-family: Signboard;
  src: url('../../../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
#problem:empty {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--pole);
  outline-offset: 2px;
}

html {
  scroll-padding-top: 140px;
  background: var(--paper);
  color: var(--ink);
  font:
    16px/22px system-ui,
    sans-serif;
}
body {
  display: flex;
  justify-content: center;
  gap: 48px;
  padding: 0 16px;
}
body::before {
  content: '';
  position: fixed;
  inset: 0 0 auto;
  z-index: 2;
  height: 8px;
  background: repeating-linear-gradient(
    -45deg,
    var(--accent) 0 14px,
    var(--card) 0 28px,
    var(--pole) 0 42px,
    var(--card) 0 56px
  );
}
main {
  flex: 0 1 720px;
  min-width: 0;
  padding: 32px 0;
}

h1,
h2,
h3,
time,
#code,
ol > li::before {
  font-family: Signboard, sans-serif;
  font-weight: normal;
}
h1 {
  margin-bottom: 8px;
  font-size: 56px;
  line-height: 60px;
}
h2,
h3 {
  font-size: 22px;
  line-height: 26px;
}
header p,
ol p,
.scene p {
  color: var(--inkSoft);
}
b {
  color: var(--ink);
  font-weight: 600;
}
.label {
  display: block;
  font-size: 14px;
  line-height: 18px;
  font-weight: 600;
}

nav,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
nav {
  gap: 0 24px;
  margin-bottom: 8px;
}
nav > * {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: var(--pole);
  font-weight: 600;
  text-decoration: underline;
}

button,
select,
#links a {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--card);
  color: var(--ink);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:hover,
select:hover {
  background: var(--sunken);
}
button:active {
  translate: 0 1px;
}
[aria-busy='true'] button {
  cursor: progress;
}
button.link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--pole);
}
button.primary,
#links a {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.clock {
  position: sticky;
  top: 8px;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 0;
  border-block: 1px solid var(--line);
  background: var(--paper);
}
time {
  font-size: 32px;
  line-height: 36px;
}
#problem {
  flex-basis: 100%;
  padding: 12px;
  border-radius: 6px;
  background: var(--accentSoft);
}

ol,
ul {
  padding: 0;
  list-style: none;
}
ol > li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px 0 16px 40px;
  border-bottom: 1px solid var(--line);
  counter-increment: step;
}
ol > li::before {
  content: counter(step);
  position: absolute;
  top: 10px;
  left: 0;
  color: var(--accent);
  font-size: 32px;
  line-height: 36px;
}
.empty {
  padding: 12px 14px;
  border: 1px dashed var(--outline);
  border-radius: 6px;
}
#links {
  display: grid;
  gap: 8px;
}
#links:empty {
  position: absolute;
}
#links a {
  display: inline-flex;
  padding-block: 8px;
  align-items: center;
  text-decoration: none;
  overflow-wrap: anywhere;
}

#ticket {
  display: flex;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--card);
  overflow: hidden;
}
#machine {
  display: grid;
  gap: 8px;
}
button[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}
.stub {
  display: grid;
  flex: none;
  align-content: center;
  gap: 8px;
  width: 290px;
  padding: 16px;
  border-right: 2px dashed var(--outline);
}
.stub > *,
.stub button {
  flex: 1;
  min-width: 0;
  white-space: nowrap;
}
.stub button {
  padding-inline: 8px;
}

/* A scanner needs dark bars on white, in either colour scheme. */
figure {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) 72px;
  gap: 16px;
  padding: 16px 24px;
  background: #fff;
  color: #17233a;
}
figure img {
  width: 100%;
  height: 72px;
  image-rendering: pixelated;
}
/* A machine's long number needs the whole width, or its bars are too fine to photograph. */
#code128 {
  grid-column: 1 / -1;
}
#qrcode {
  order: 1;
}
figcaption {
  align-self: center;
  text-align: center;
}
#code {
  font-size: 24px;
  line-height: 36px;
  letter-spacing: 1px;
  overflow-wrap: anywhere;
  user-select: all;
}

#bad-day > h2 {
  margin-top: 40px;
  font-size: 40px;
  line-height: 44px;
}
.at {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  margin-top: 12px;
  padding: 12px 14px;
  border-radius: 6px;
  background: var(--sunken);
}
.scene {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px 0;
  border-bottom: 1px solid var(--line);
  overflow-wrap: anywhere;
}
.scene > output:empty {
  position: absolute;
}

aside {
  position: sticky;
  top: 24px;
  flex: none;
  align-self: start;
  margin-top: 24px;
}
iframe {
  display: block;
  width: 406px;
  height: min(860px, 100vh - 40px);
  border: 8px solid var(--ink);
  border-radius: 24px;
}

@media (width < 1100px) {
  aside {
    display: none;
  }
}
@media (width < 720px) {
  h1 {
    font-size: 40px;
    line-height: 44px;
  }
  time {
    font-size: 22px;
    line-height: 26px;
  }
  .clock .buttons {
    flex-basis: 100%;
    flex-wrap: nowrap;
    gap: 4px;
  }
  .clock button,
  .stub button {
    flex: auto;
    padding: 0 4px;
    font-size: 14px;
    line-height: 18px;
  }
  ol > li {
    padding-left: 28px;
  }
  #ticket {
    flex-direction: column;
  }
  .stub {
    width: auto;
    border-right: 0;
    border-bottom: 2px dashed var(--outline);
  }
  figure {
    grid-template-columns: minmax(0, 1fr);
  }
  #qrcode {
    justify-self: center;
    width: 72px;
  }
  #code {
    font-size: 22px;
  }
}
