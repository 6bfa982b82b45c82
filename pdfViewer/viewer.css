/* ─── PDF viewer: white sheets over the app's own background ─────────────── */

body {
  margin: 0;
  user-select: none;
}

main {
  position: fixed;
  inset: 0;
  overflow: auto;
  outline-offset: -2px;
  touch-action: pan-x pan-y;
}

main > div {
  box-sizing: border-box;
  display: grid;
  gap: 10px;
  padding: 4px 14px 72px;
}

[role='img'] {
  position: relative;
  overflow: hidden;
  border-radius: 4px;
  background: white;
  box-shadow: 0 1px 5px rgb(0 0 0 / 25%);
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
