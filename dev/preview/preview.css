@font-face {
  font-family: Inter-Regular;
  src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: Doto-ExtraBold;
  src: url(/assets/src/assets/fonts/Doto-ExtraBold.ttf);
}
@font-face {
  font-family: PegboardLogos;
  src: url(/assets/src/assets/fonts/PegboardLogos.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

body {
  margin: 0;
  background: #212124;
  color: #fff;
  font: 13px Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}
.loading {
  display: grid;
  place-content: center;
  justify-items: center;
  height: 100vh;
}
.loading h1 {
  font: 34px Doto-ExtraBold, monospace;
}
.loading progress {
  accent-color: #2ed373;
}
.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 20px;
}

/* Scrolls in place of the page, so that page coordinates equal those of position: fixed. */
.preview:not(.full-page) {
  box-sizing: border-box;
  align-content: flex-start;
  height: 100vh;
  overflow: auto;
}

/* The device */
.device {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  border-radius: 44px;
  background: #000;
  box-shadow: 0 0 0 1px #45454a;
}
.device[data-appearance='light'] {
  background: #f4f4f6;
  color: #111113;
}
.device[data-model='smallIphone'],
.device[data-model^='ipad'] {
  border-radius: 18px;
}
.app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  user-select: none;
}
/* Gesture Handler turns off touch scrolling; see boardTouches.ts. */
[data-testid='editor-board'] * {
  touch-action: pan-y !important;
}
/* On a phone, a screen beneath the top one keeps its size and its scroll offset. */
.app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* On a phone, page coordinates start at the app's corner. */
.app [data-testid='tap-guard-overlay'] {
  position: fixed;
}
.app * {
  scrollbar-width: none;
}
.app input {
  /* A native field has no intrinsic minimum width. */
  min-width: 0;
  outline: none;
}
.app [dir='auto'] {
  /* Native text breaks a word that is wider than its row, such as a link. */
  overflow-wrap: anywhere;
}
.app-closed {
  margin: auto;
  text-align: center;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 32px;
  font: 14px Inter-SemiBold;
  pointer-events: none;
}
.status-bar span {
  font-family: MaterialDesignIcons;
}
.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}
.keyboard {
  display: grid;
  flex: none;
  place-items: center;
  background: #55555a;
  color: #fff;
}
.date-input {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 16px Inter-Regular;
}

/* The simulated Home Screen */
.home-screen {
  display: flex;
  flex-flow: row wrap;
  align-content: flex-start;
  gap: 18px 22px;
  box-sizing: border-box;
  min-height: 844px;
  padding: 24px 26px;
  border-radius: 44px;
  background: radial-gradient(at 100% 100%, #c8713c, transparent 60%),
    radial-gradient(at 0 0, #3f7191, transparent 55%), #33294a;
}
.home-screen > header {
  width: 100%;
}
.home-screen h2,
.controls h2 {
  margin: 0 0 10px;
  font: 17px Inter-SemiBold;
}
.widget-body {
  position: relative;
}
/* The app draws a sample wallpaper behind a transparent widget; here the real one shows. */
[data-transparent='true'] [data-testid='widget-surface'] {
  background: none !important;
}
[data-transparent='true'] [data-testid='widget-surface'] > :nth-child(-n + 2) {
  display: none;
}
.widget-link {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.widget-message {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 8px;
  border: 0;
  background: none;
  font: 11px Inter-Regular;
  cursor: pointer;
}
.widget-message strong {
  font: 15px Inter-SemiBold;
}
.widget footer {
  display: flex;
  gap: 6px;
  margin-top: 6px;
}
.widget footer select {
  flex: 1;
  width: 0;
}
.opened-url {
  min-height: 18px;
  margin: 10px 0 0;
  overflow-wrap: anywhere;
}

/* The controls */
.controls {
  width: 320px;
}
.controls fieldset {
  display: grid;
  gap: 6px;
  margin: 0 0 10px;
  padding: 8px 12px 12px;
  border: 1px solid #3a3a3f;
  border-radius: 12px;
}
.controls legend {
  padding: 0 6px;
  color: #a0a0a5;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.control {
  box-sizing: border-box;
  padding: 5px 9px;
  border: 1px solid #ffffff30;
  border-radius: 8px;
  background: #151517;
  color: #fff;
  font: inherit;
  color-scheme: dark;
}
button.control {
  cursor: pointer;
}
.controls label .control {
  width: 185px;
}

/* On a phone-sized window the app fills the page. */
.preview.full-page {
  padding: 0;
}
.full-page .device {
  width: 100vw;
  height: 100dvh;
  border-radius: 0;
  box-shadow: none;
}
