:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --font-scale: 1;
  --system-font: -apple-system, Inter, Roboto, 'Segoe UI', sans-serif;
  color-scheme: light dark;
}

:root[data-os='android'] {
  --inset-top: 32px;
  --inset-bottom: 24px;
  --system-font: Roboto, Inter, 'Segoe UI', sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-family: var(--system-font);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element by which the safe-area library measures them. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web gives each outermost Text and each TextInput a dir attribute. */
[dir='auto'] {
  --text-scale: min(
    var(--font-scale),
    var(--max-font-scale, var(--font-scale))
  );
  zoom: var(--text-scale);
}

[dir='auto']:not([style*='ionicons' i]) {
  font-family: var(--system-font) !important;
}

[dir='auto'] [dir='auto'] {
  --font-scale: 1;
}

/* Zoom would also scale an input's padding and minimum height. */
input[dir='auto'],
textarea[dir='auto'] {
  outline: none;
  zoom: 1;
  font-size: calc(var(--font-size) * var(--text-scale) * 1px) !important;
  line-height: 1.375 !important;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.dark-surface {
  background: #000;
}

.map {
  isolation: isolate;
}

.map-static {
  pointer-events: none;
}

/* Leaflet's default blend mode shows seams between tiles on a light background. */
.map .leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
  outline: 1px solid transparent;
}

.image-pager {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  outline: none;
}

.image-pager > div {
  position: relative;
  flex: 0 0 100%;
  scroll-snap-align: start;
}

.system-dialog {
  width: 248px;
  margin: auto;
  padding: 20px 20px 8px;
  border-radius: 20px;
  background: light-dark(#fff, #2c2c2e);
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%);
}

.system-dialog label {
  display: grid;
  gap: 16px;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog input {
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#efeff0, #1c1c1e);
  font: 20px var(--system-font);
}

.system-dialog footer {
  display: flex;
  justify-content: end;
  margin-top: 8px;
}

.system-dialog button {
  height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#0060df, #6cb4ff);
  font: 600 16px var(--system-font);
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#111, #fff);
  pointer-events: none;
}

body:has(.dark-surface) .system-bars {
  color: #fff;
}

.system-bars header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 26px 0 32px;
  font-size: 15px;
  font-weight: 600;
}

.system-bars::after {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 62px);
  width: 124px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
  content: '';
}

/* Generated content keeps the time out of text queries in tests. */
.system-bars header::before {
  content: attr(data-time);
}
