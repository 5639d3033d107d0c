.panel,
.system-prompt {
  color: #111;
  font:
    14px/1.4 Outfit_400Regular,
    system-ui,
    sans-serif;
}

.panel {
  box-sizing: border-box;
  width: 340px;
  max-height: min(844px, 100vh - 48px);
  padding: 20px 20px 8px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
  scrollbar-width: thin;
}

.panel h1,
.system-prompt h2 {
  margin: 0;
  font:
    18px Outfit_600SemiBold,
    system-ui,
    sans-serif;
}

.panel p,
.system-prompt p {
  width: 100%;
  margin: 2px 0 12px;
  color: #666;
}

.panel details {
  border-top: 1px solid #ececec;
}

.panel summary {
  padding: 10px 0;
  font-family: Outfit_600SemiBold, system-ui, sans-serif;
  cursor: pointer;
}

.panel-section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-bottom: 12px;
}

.panel .panel-section p {
  margin: 0;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

.panel button,
.panel select,
.system-prompt button {
  padding: 6px 12px;
  border: 1px solid #c4c4c4;
  border-radius: 999px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:hover,
.system-prompt button:hover {
  background: #ececec;
}

.panel .panel-link {
  padding: 0;
  border: 0;
  color: #666;
  text-decoration: underline;
}

.panel input {
  accent-color: #007a33;
}

.panel ul {
  width: 100%;
  max-height: 180px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.panel ul:empty {
  display: none;
}

.panel time {
  color: #007a33;
  font-variant-numeric: tabular-nums;
}

.panel-toggle {
  display: none;
}

.system-prompt {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: grid;
  align-items: end;
  padding: 12px;
  background: #0009;
}

.system-prompt > div {
  padding: 28px 20px;
  border-radius: 28px;
  background: #f1f3f9;
  text-align: center;
}

.system-prompt button {
  min-width: 112px;
  min-height: 48px;
  margin: 8px 4px 0;
  font-size: 16px;
}

@media (max-width: 799px) {
  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    z-index: 3;
    display: block;
    width: 12px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #8e8e8e99;
  }

  .panel {
    position: fixed;
    top: 24px;
    right: 16px;
    z-index: 2;
    max-width: calc(100vw - 32px);
    box-shadow: 0 12px 40px #0008;
  }

  .panel[data-open='false'] {
    display: none;
  }
}
