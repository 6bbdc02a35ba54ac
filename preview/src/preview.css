@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-opsz-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BC, U+2000-206F, U+20AC, U+2122,
    U+2191, U+2193, U+2212;
}

:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
}

/* A small phone, with a home button and no notch. */
@media (max-height: 680px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }

  .home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  background: #0a0a0a;
}

/* Inter stands in for the system font. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  scrollbar-width: none;
}

/* Inter sets a little wider than the phones' fonts. */
body,
button,
input,
textarea {
  letter-spacing: -0.17px;
}

/* A screen behind another keeps its layout, and so its lists keep their place. */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}

/* The element from which react-native-safe-area-context reads the insets. */
body > [style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* As on a phone, a multiline input grows, and the app draws its own focus. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

.status-bar,
.home-bar,
.system-notice {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--top-inset);
  padding: calc(var(--top-inset) / 8) 8% 0 11%;
  color: #1a1a1a;
  font-size: 16px;
  font-weight: 600;
}

.status-bar::before {
  content: attr(data-time);
}

[data-bar-style='light-content'] .status-bar {
  color: #fff;
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  mix-blend-mode: difference;
}

.system-notice {
  inset: auto 16px 100px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #303237;
  color: #fff;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notifications {
  position: fixed;
  inset: var(--top-inset) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.notifications .system-notice {
  position: static;
  border: 0;
  font: inherit;
  font-size: 14px;
  text-align: left;
  pointer-events: auto;
  cursor: pointer;
}

.picker {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  background: #f1f0f0;
  font-size: 16px;
}

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #dfe0e6;
  color: #1a1a1a;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #0a0a0a;
  border-radius: 54px;
  background: #0a0a0a;
  box-shadow: 0 24px 60px rgb(16 16 30 / 25%);
}

.desk aside {
  width: 260px;
  color: #444;
  font-size: 15px;
  line-height: 1.45;
}

.desk h1 {
  color: #1a1a1a;
  font-size: 32px;
  font-weight: 800;
  letter-spacing: -0.8px;
}

@media (max-width: 800px) {
  .desk aside {
    display: none;
  }
}

/* A phone does not hold a list still by itself when something above it grows. */
* {
  overflow-anchor: none;
}
