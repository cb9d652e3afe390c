/* Figtree is licensed under the SIL Open Font License 1.1: see figtree-license.txt. */
@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('figtree.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --screen-background: #f3f3ef;
  --container-default: #ffffff;
  --outline: #868c84;
  --outline-variant: #e3e3d9;
  --content-primary: #161a16;
  --content-secondary: #5b615a;
  --accent-content: #0b703c;
  --accent-solid: #0d7a42;
  --on-accent-solid: #ffffff;
  --error-content: #b22f2f;
  --error-container: #fae4e1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen-background: #0b0f0d;
    --container-default: #141b17;
    --outline: #65726b;
    --outline-variant: #26312c;
    --content-primary: #f1f5f2;
    --content-secondary: #a7b3ae;
    --accent-content: #6fe7ac;
    --accent-solid: #3bd877;
    --on-accent-solid: #062a19;
    --error-content: #ff8a80;
    --error-container: #3a1d1b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100svh;
  padding: 24px 20px;
  background: var(--screen-background);
  color: var(--content-primary);
  font:
    500 0.9375rem/1.35 Figtree,
    system-ui,
    sans-serif;
}

main {
  width: 100%;
  max-width: 400px;
}

img {
  display: block;
  border-radius: 14px;
}

h1 {
  margin-top: 20px;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.6px;
}

.subtitle {
  margin-top: 8px;
  color: var(--content-secondary);
}

form {
  display: flex;
  flex-direction: column;
  margin-top: 24px;
  padding: 20px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--container-default);
}

label {
  margin-bottom: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: transparent;
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused field whose text is smaller than 16px. */
  font-size: 1rem;
}

#email {
  margin-bottom: 16px;
}

:focus-visible {
  outline: 2px solid var(--accent-solid);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  color: var(--accent-content);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
a:active {
  text-decoration: underline;
}

.password-reset {
  align-self: flex-end;
  font-size: 0.8125rem;
}

button {
  min-height: 52px;
  margin-top: 8px;
  border: 0;
  border-radius: 26px;
  background: var(--accent-solid);
  color: var(--on-accent-solid);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  cursor: pointer;
  transition: transform 120ms;
}

button:active {
  transform: scale(0.97);
}

.error-banner {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-bottom: 16px;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--error-container);
  color: var(--error-content);
  font-size: 0.8125rem;
  font-weight: 600;
}

.error-banner svg {
  flex: none;
  width: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}

.registration {
  margin-top: 12px;
  color: var(--content-secondary);
  text-align: center;
}
