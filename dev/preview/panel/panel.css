.workbench {
  --background: light-dark(#e6ebf1, #0a1018);
  --surface: light-dark(#fff, #182333);
  --outline: light-dark(#d3dce7, #2a394d);
  --muted: light-dark(#51647d, #a3b3c7);
  --accent: light-dark(#1864ab, #74c0fc);
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding-left: 24px;
  color-scheme: light dark;
  color: light-dark(#14263d, #eef3f9);
  background: var(--background);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone-frame {
  flex: none;
  align-self: center;
  padding: 10px;
  border-radius: 46px;
  background: #11161d;
  box-shadow:
    0 0 0 2px #465160,
    0 18px 48px #0005;
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 36px;
  background: var(--background);
}

.panel {
  flex: 0 1 740px;
  padding: 24px 24px 12px 0;
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}
.panel h2 {
  margin: 0 0 8px;
  font-size: 14px;
}
.panel p {
  margin: 4px 0;
  color: var(--muted);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 0 12px;
  margin-top: 16px;
}

.panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.panel :is(button, select, input[name]) {
  box-sizing: border-box;
  padding: 4px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.panel select {
  width: 152px;
}
.panel input[name] {
  width: 216px;
}
.panel input[type="checkbox"] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}
.panel button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
.panel button:hover {
  border-color: var(--accent);
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-bottom: 8px;
}

.panel ul {
  display: grid;
  gap: 8px;
  max-height: 320px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.panel ul:empty::before {
  content: attr(data-empty-text);
  color: var(--muted);
}
.panel li {
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--background);
}
.panel small {
  float: right;
  color: var(--muted);
}
