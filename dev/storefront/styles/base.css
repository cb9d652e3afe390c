@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('/assets/fonts/Figtree-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: linear-gradient(color-mix(in srgb, var(--tint) 22%, transparent), transparent 320px)
    no-repeat var(--screenBackground);
  scroll-padding-top: 20px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 720px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 12px 20px 24px;
  color: var(--contentPrimary);
  font:
    500 15px/20px Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  flex: 1;
  padding-block: 16px 32px;
}

footer {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-top: 20px;
  border-top: 1px solid var(--outlineVariant);
  font-size: 13px;
}

footer .row {
  gap: 24px;
}

h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.6px;
}

h2 {
  margin-top: 10px;
  font-size: 17px;
  line-height: 22px;
  letter-spacing: -0.2px;
}

h3,
strong {
  font-size: 15px;
  font-weight: 600;
}

p,
small {
  color: var(--contentSecondary);
}

small {
  display: block;
  font-size: 13px;
  line-height: 18px;
}

li {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accentContent);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.centered {
  text-align: center;
}

.accent {
  color: var(--accentContent);
}

.overline {
  display: block;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.brand {
  gap: 10px;
  min-height: 44px;
  font-size: 17px;
  font-weight: 700;
  letter-spacing: -0.2px;
}

.brand img {
  width: 32px;
  height: 32px;
  border-radius: 10px;
}
