:root {
  --container: light-dark(#fff, #141b17);
  --container-low: light-dark(#ebebe4, #1e2722);
  --outline: light-dark(#e3e3d9, #26312c);
  --content-secondary: light-dark(#5b615a, #a7b3ae);
  --accent: light-dark(#0d7a42, #3bd877);
  --on-accent: light-dark(#fff, #062a19);

  color-scheme: light dark;
  background: light-dark(#f3f3ef, #0b0f0d);
  color: light-dark(#161a16, #f1f5f2);
  font:
    15px/20px Figtree-Medium,
    system-ui,
    sans-serif;
  font-synthesis: none;
}

main {
  max-width: 760px;
  margin: 32px auto;
  padding: 0 12px;
}

h1,
h2,
h3 {
  margin: 0;
  font-family: Figtree-Bold, system-ui, sans-serif;
}

h1 {
  font-size: 28px;
  line-height: 40px;
}

h2 {
  margin: 28px 0 10px;
  font-size: 17px;
}

h3 {
  font-size: 15px;
}

p {
  margin: 2px 0 0;
  color: var(--content-secondary);
  font-size: 13px;
}

a {
  color: var(--accent);
}

code {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--container-low);
  font-size: 13px;
  user-select: all;
}

.card {
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--container);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 16px 20px;

  & + & {
    border-top: 1px solid var(--outline);
  }

  > :first-child {
    flex: 1 1 240px;
  }
}

.options {
  display: flex;
  padding: 3px;
  border-radius: 20px;
  background: var(--container-low);

  label {
    position: relative;
    padding: 7px 12px;
    border-radius: 17px;
    font-size: 13px;
    white-space: nowrap;
  }

  label:has(:checked) {
    background: var(--accent);
    color: var(--on-accent);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
