@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../src/assets/fonts/Comfortaa-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone has one system font, and its fields draw their own focus border. */
body,
svg text {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
}
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* Stands in for the system text size, and for the maxFontSizeMultiplier of headings. */
html {
  text-size-adjust: var(--text-scale);
}
[role='heading'] {
  text-size-adjust: var(--heading-scale);
}

/* On a phone, a screen beneath another keeps its layout. Without one, its lists would mount every row. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 12px;
  border: 2px solid;
  border-radius: 12px;
  font: inherit;
}

.wide-layout {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #d9dee2;
}
.wide-layout iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}
.wide-layout nav {
  display: grid;
  gap: 12px;
}
.wide-layout h1 {
  font: 22px 'Comfortaa-Bold';
  color: #111827;
}
.wide-layout a {
  color: #005f5f;
}
