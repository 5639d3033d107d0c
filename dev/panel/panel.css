.panel,
.system-prompt {
  color: #111;
  font:
    13px/1.4 Outfit_400Regular,
    system-ui,
    sans-serif;
}

.panel {
  box-sizing: border-box;
  width: 340px;
  max-height: min(844px, 100vh - 48px);
  padding: 20px 20px 4px;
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
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 9px 2px 9px 0;
  font:
    14px Outfit_600SemiBold,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.panel summary small {
  margin-left: auto;
  color: #666;
  font:
    13px Outfit_400Regular,
    system-ui,
    sans-serif;
}

.panel summary::after {
  content: '';
  padding: 3px;
  border: solid #666;
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}

.panel [open] > summary::after {
  rotate: 45deg;
}

.panel-section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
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
  min-height: 24px;
}

.panel button,
.panel select,
.system-prompt button {
  padding: 5px 8px;
  border: 1px solid #c4c4c4;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:hover,
.system-prompt button:hover {
  background: #ececec;
}

.panel-section > button {
  flex-grow: 1;
}

.panel select {
  width: 132px;
}

.panel input {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: #007a33;
}

.panel code {
  color: #111;
  font: inherit;
  user-select: all;
}

.panel ul {
  width: 100%;
  max-height: 187px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.panel ul:empty {
  display: none;
}

.panel li button {
  display: block;
  width: 100%;
  padding: 2px 0;
  border: 0;
  border-radius: 0;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel time {
  margin-right: 4px;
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
  border-radius: 999px;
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
