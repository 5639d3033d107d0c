[data-widget-node] {
  position: relative;
  display: flex;
  flex-shrink: 0;
  box-sizing: border-box;
  max-width: 100%;
  border: 0 solid;
  overflow: hidden;
  pointer-events: none;
}

[data-widget-node='TextWidget'] {
  display: block;
  line-height: normal;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* As on Android, a click target covers its node and lies below the targets of its descendants. */
div[data-widget-node] > button[aria-label] {
  position: absolute;
  inset: 0;
  padding: 0;
  border: 0;
  border-radius: inherit;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

div[data-widget-node] > button[aria-label]:active {
  background: #8e8e8e33;
}

.phone-layer {
  position: fixed;
  inset: 0;
  display: flex;
}

.home-screen {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  justify-content: center;
  gap: 16px;
  padding: 24px 0;
  overflow-y: auto;
  background: linear-gradient(160deg, #38566f, #9c7a8b);
}

.panel .home-screen {
  flex: 1 0 100%;
  margin: 0 -20px;
}
