html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}

/* These rules make the browser draw as a phone does. */
#root {
  display: flex;
}
* {
  word-break: keep-all;
  scrollbar-width: none;
}
img,
canvas {
  image-rendering: pixelated;
}
body:not(.desktop) :is(input, textarea) {
  outline: none;
}

.desktop {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  background: #d3d6e3;
  color: #2b2840;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.desktop iframe {
  width: 390px;
  height: min(844px, 100% - 40px);
  border: 8px solid #2b2840;
  background: #f5f5f5;
}
#control-panel {
  width: 340px;
  max-height: calc(100% - 24px);
  overflow-y: auto;
}
#control-panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0 0 10px;
  border: 2px solid #a3abc2;
  background: #fff;
}
#control-panel legend {
  font-weight: 700;
}
#control-panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
#control-panel :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 190px;
}
#control-panel :is(p, ul) {
  margin: 0;
}
