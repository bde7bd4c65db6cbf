/* Shared by the dev console and the identity provider's pages. */
:root {
  color-scheme: light dark;
  --background: light-dark(#fff9f5, #17141d);
  --surface: light-dark(#ffffff, #231f2c);
  --surface-variant: light-dark(#f4f0ec, #2f2a3a);
  --divider: light-dark(#e9e3de, #353040);
  --text: light-dark(#26222e, #f4f0f8);
  --text-secondary: light-dark(#625c6b, #b8b0c6);
  --accent: light-dark(#52409a, #bbaeff);
  --accent-container: light-dark(#ece8fa, #322a55);
  --on-accent: light-dark(#ffffff, #1d1540);
  --success: light-dark(#1f6b47, #86d9ab);
  --success-container: light-dark(#e2f3e9, #17352a);
  --danger: light-dark(#b0262b, #ff9e99);
  --danger-container: light-dark(#fce4e2, #481f22);
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('../fonts/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0 0 4px;
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  margin: 24px 0 8px;
  font-size: 16px;
}
p {
  margin: 4px 0;
}
small,
strong {
  display: block;
}
small,
.muted {
  color: var(--text-secondary);
}
small {
  font-size: 13px;
}
button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
label {
  font-size: 13px;
  font-weight: 600;
}
input:not([type='checkbox']),
select {
  display: block;
  width: 100%;
  height: 44px;
  margin-top: 4px;
  padding: 0 12px;
  border-radius: 14px;
  background: var(--surface-variant);
  font-size: 15px;
  font-weight: 400;
}
input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

.narrow {
  max-width: 460px;
  margin: auto;
  padding: 24px 20px;
}
.eyebrow {
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}
.grow {
  flex: 1;
  min-width: 0;
}
.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 14px rgb(82 64 154 / 7%);
}
.card.list {
  padding: 0;
  overflow: hidden;
}
.inline {
  display: flex;
  align-items: end;
  gap: 8px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 10px 16px;
  background: none;
  text-align: left;
}
.row + .row {
  border-top: 1px solid var(--divider);
}
button.row:hover,
button.row[aria-current='true'] {
  background: var(--accent-container);
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 14px;
  font-weight: 600;
}
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}
.button:hover {
  opacity: 0.85;
}
.button.secondary {
  background: var(--surface-variant);
  color: var(--text);
}
.button.wide {
  width: 100%;
  margin-top: 16px;
}
