@font-face {
  font-family: "DM Sans";
  src: url("/fonts/DMSans-Regular.ttf");
  font-display: swap;
}

@font-face {
  font-family: "DM Sans";
  font-weight: 700;
  src: url("/fonts/DMSans-Bold.ttf");
  font-display: swap;
}

@font-face {
  font-family: "DM Mono";
  src: url("/fonts/DMMono-Medium.ttf");
  font-display: swap;
}

@font-face {
  font-family: Fraunces;
  font-weight: 700;
  src: url("/fonts/Fraunces-Bold.ttf");
  font-display: swap;
}

:root {
  --ground: #151318;
  --glow: linear-gradient(#33202d, #1c151c 45vh, var(--ground) 100vh);
  --card: #222026;
  --raised: #2b2831;
  --hairline: 1px solid rgb(255 255 255 / 7%);
  --outline: 1px solid rgb(255 255 255 / 16%);
  --text: #f5f0f1;
  --secondary: #a89ba0;
  --accent-text: #f2626d;
  --accent-fill: linear-gradient(135deg, #d62f3d, #9b2333);
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 100dvh;
  padding: 24px 20px 12px;
  background: var(--glow) no-repeat var(--ground);
  color: var(--secondary);
  font:
    1rem/1.5 "DM Sans",
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

main {
  width: 100%;
  max-width: 22.5rem;
  padding: 32px clamp(16px, 6vw, 24px) 24px;
  border: var(--hairline);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 24px 64px rgb(0 0 0 / 35%);
}

header,
.centered {
  text-align: center;
  text-wrap: balance;
}

header:not(:last-child) {
  margin-bottom: 24px;
}

header img {
  display: block;
  height: 64px;
  margin: 0 auto 12px;
}

h1,
h2,
strong {
  color: var(--text);
}

h1 {
  margin: 8px 0 12px;
  font:
    700 2rem/1.12 Fraunces,
    Georgia,
    serif;
}

/* Our typefaces have no CJK letters, and a heading shouldn't mix two. */
h1:is(:lang(ja), :lang(ko), :lang(zh)) {
  font:
    700 1.625rem/1.35 system-ui,
    sans-serif;
}

:lang(ko) {
  word-break: keep-all;
}

:is(header, .centered):lang(ja) {
  word-break: auto-phrase;
}

h2 {
  margin: 24px 0 8px;
  padding-top: 20px;
  border-top: var(--hairline);
  font-size: 1.125rem;
  line-height: 1.3;
}

p + p {
  margin-top: 12px;
}

a {
  color: var(--accent-text);
  text-underline-offset: 3px;
}

a:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 3px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a {
  padding: 12px;
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}

nav a:hover {
  color: var(--text);
}

.eyebrow {
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.small {
  font-size: 0.75rem;
}

.well {
  padding: 16px 12px;
  border-radius: 16px;
  background: var(--ground);
}

.well p {
  margin: 0;
}

#code {
  color: var(--text);
  font:
    min(2.25rem, 10vw) / 1.5 "DM Mono",
    monospace;
  letter-spacing: 0.25em;
  /* Balances the space after the last character. */
  text-indent: 0.25em;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin-top: 16px;
  padding: 8px 20px;
  border: var(--outline);
  border-radius: 26px;
  background: var(--raised);
  color: var(--text);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button + .button {
  margin-top: 8px;
}

.button.primary {
  border: 0;
  background: var(--accent-fill);
  color: white;
}

.button:active {
  opacity: 0.85;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 160ms;
  }

  .button:active {
    scale: 0.96;
  }
}
