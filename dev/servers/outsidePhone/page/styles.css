/* ─── Outside phone: sky and glass, in the colours that look.ts sets ───────── */

@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: bold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  min-height: 100vh;
  background: linear-gradient(var(--sky));
  color: var(--ink);
  font:
    15px/1.35 Inter,
    sans-serif;
}
main {
  display: grid;
  gap: 10px;
  max-width: 620px;
  margin: auto;
  padding: 14px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 0;
}
h1,
h2 {
  font-size: 27px;
}
p,
small {
  color: var(--quiet);
  font-size: 13px;
  font-weight: normal;
}
[role='status'] {
  color: var(--accent);
  font-weight: bold;
}
p:empty {
  position: absolute;
}

.pane {
  display: grid;
  gap: 12px;
  padding: 14px;
  border: 1.5px solid;
  border-color: var(--rim);
  border-radius: 18px;
  background: var(--glass);
}
.row {
  display: flex;
  align-items: end;
  gap: 8px;
}

label {
  display: grid;
  flex: 1;
  gap: 4px;
  font-size: 13px;
  font-weight: bold;
}
input:not([type='checkbox']),
button {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--fieldRim);
  border-radius: 14px;
  background: var(--fieldFill);
  color: var(--ink);
  font:
    15px Inter,
    sans-serif;
}
input {
  width: 100%;
}
button {
  font-weight: bold;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button.go,
button.stop {
  border: 0;
  background: var(--successFill);
  color: var(--onFill);
}
button.stop {
  background: var(--dangerFill);
}

.tick {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font: inherit;
  input {
    width: 22px;
    height: 22px;
    accent-color: var(--accent);
  }
}

#roles {
  display: flex;
  border-radius: 22px;
  background: var(--fieldFill);
  label {
    position: relative;
    place-content: center;
    min-height: 44px;
    border-radius: 22px;
  }
  label:has(:checked) {
    background: var(--brandFill);
    color: var(--onFill);
  }
  input {
    position: absolute;
    inset: 0;
    border: 0;
    border-radius: inherit;
    background: none;
    appearance: none;
    cursor: pointer;
  }
}

#shortcuts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  button {
    display: grid;
    align-content: space-between;
    gap: 2px;
    padding: 10px 12px;
    font-size: 14px;
    text-align: left;
  }
}

#shortcuts button:last-child {
  grid-column: 1 / -1;
}

#call[open] {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 12px;
  min-width: 100vw;
  min-height: 100vh;
  border: 0;
  background: linear-gradient(var(--sky));
  color: var(--ink);
  text-align: center;
  overflow-wrap: anywhere;
  p {
    font-size: 15px;
  }
  output {
    min-height: 24px;
    font-size: 17px;
    letter-spacing: 2px;
  }
  .row button {
    width: 128px;
    height: 56px;
    margin-top: 12px;
    border-radius: 28px;
  }
}
#keypad {
  display: grid;
  grid-template-columns: repeat(3, 64px);
  gap: 10px 20px;
  button {
    height: 64px;
    border-radius: 50%;
    font-size: 24px;
  }
}

[data-role='caller'] [data-for]:not([data-for~='caller']),
[data-role='mobile'] [data-for]:not([data-for~='mobile']),
[data-role='desk'] [data-for]:not([data-for~='desk']),
#call:not([data-stage='incoming']) [data-during='incoming'],
#call:not([data-stage='connected']) [data-during='connected'] {
  display: none !important;
}
