@font-face {
  font-family: AntDesign;
  src: url('@react-native-vector-icons/ant-design/fonts/AntDesign.ttf');
}

:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#dde2e9, #050a10);
  font: 14px -apple-system, 'Segoe UI', Roboto, sans-serif;
}
.workbench {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px 0;
}

main {
  position: relative;
  flex: none;
  max-width: 100vw;
  max-height: calc(100vh - 32px);
  overflow: hidden;
  box-shadow: 0 0 0 6px #14212e;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.hidden {
  visibility: hidden;
}
.screens {
  position: relative;
  flex: 1;
}

main header {
  display: grid;
  grid-template-columns: 1fr minmax(0, auto) 1fr;
  align-items: center;
  height: 56px;
}
main header h1 {
  margin: 0;
  overflow: hidden;
  font-size: 17px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}
main header div:last-child {
  text-align: right;
}
main header button,
main nav button,
.prompt button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
main header button {
  padding: 14px 12px;
  font-size: 16px;
}
main nav {
  display: flex;
  border-top: 1px solid #8883;
}
main nav button {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 3px;
  padding: 8px 0 10px;
  font-size: 11px;
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0007;
}
.prompt {
  display: grid;
  width: 260px;
  padding: 18px 16px 0;
  border-radius: 14px;
  background: light-dark(#fff, #263444);
  text-align: center;
}
.prompt button {
  padding: 12px;
  border-top: 1px solid #8884;
  color: light-dark(#0b5cad, #7db8f5);
  font-size: 16px;
}

.date-picker {
  display: flex;
  gap: 8px;
}
.date-picker > * {
  padding: 10px;
  font: inherit;
}
.date-picker input {
  flex: 1;
  min-width: 0;
}
.camera,
.pdf {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: contain;
}

.pdf {
  overflow-y: auto;
}
.pdf img {
  display: block;
  width: 100%;
  margin-bottom: 8px;
}

aside {
  width: 340px;
}
aside h2 {
  margin: 16px 0 6px;
  font-size: 14px;
}
aside button {
  margin: 0 4px 4px 0;
}
aside label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 4px;
}
aside select {
  width: 140px;
}
aside ul {
  max-height: 180px;
  margin: 0;
  padding: 0;
  overflow: auto;
  font-size: 12px;
  list-style: none;
}

/* react-native-web gives a switch that is on a thumb of its own colour. */
main div:has(+ [role='switch']) {
  background: white !important;
}
