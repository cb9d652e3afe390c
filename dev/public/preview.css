:root {
  color-scheme: light dark;
  background: light-dark(#f3f3ef, #0b0f0d);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

/* A phone has no scrollbars, focus rings, tap highlights or text selection by dragging. */
#root {
  display: flex;
  -webkit-user-select: none;
  user-select: none;
}

/* Metro's first build takes up to a minute. The delay hides this text in an ordinary launch. */
#root:empty::before {
  content: 'Building the preview…';
  margin: auto;
  font:
    15px system-ui,
    sans-serif;
  animation: fade-in 300ms 2s backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

* {
  outline: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A browser decides at the start of a touch whether it scrolls; a phone's list can still stop it. */
[aria-label^='Reorder '] {
  touch-action: none !important;
}

/* A browser would scroll a sheet's container to reveal a control while the sheet is still opening. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A covered screen keeps its layout on a phone. With rows of height 0, FlashList would mount them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* env() cannot be assigned, so this sets the padding that react-native-safe-area-context measures. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;

  /* A phone with a notch, in landscape. */
  @media (width > 800px) and (height < 480px) {
    padding: 0 47px 21px !important;
  }
}

/* A browser takes the weight of a fallback font from font-weight, which the app never sets. */
@font-face {
  font-family: Figtree-SemiBold;
  src: local('HiraginoSans-W6'), local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF;
}

@font-face {
  font-family: Figtree-Bold;
  src: local('HiraginoSans-W6'), local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF;
}

@font-face {
  font-family: Figtree-ExtraBold;
  src: local('HiraginoSans-W6'), local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF;
}

.platform-fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
  pointer-events: none;
}

.refresh-viewport,
.refresh-content {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  min-height: 0;
}

.refresh-viewport {
  overflow: clip;
}

.refresh-content {
  transition: translate 200ms ease-out;
}

/* Without pointer events, releasing the mouse over a row does not press it. */
.refresh-content[data-pulling='true'],
.refresh-content[data-pulling='true'] * {
  transition: none;
  pointer-events: none !important;
}

.system-dialog {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f7f7f8, #2a2a2d);
  font:
    13px/18px -apple-system,
    Roboto,
    Arial,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: #0006;
  }

  h2 {
    margin: 20px 16px 6px;
    font-size: 17px;
    line-height: 22px;
  }

  p {
    margin: 0 16px 20px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  button {
    width: 100%;
    height: 46px;
    border: 0;
    border-top: 1px solid #8884;
    background: none;
    color: light-dark(#0062cc, #6cb2ff);
    font: inherit;
    font-size: 17px;
    cursor: pointer;
  }

  button:active {
    background: #8883;
  }
}
