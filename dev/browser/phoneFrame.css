/* A phone draws no focus ring or permanent scroll bar. */
body input,
body textarea {
  outline: none;
}

/* A phone's multiline input starts as one line and grows with its text. */
body textarea {
  field-sizing: content;
}

body * {
  scrollbar-width: none;
}

/* Without this, a touch on a drag handle scrolls the list. */
[aria-label^='Reorder '] {
  touch-action: none !important;
  cursor: grab !important;
}

/*
 * react-native-web subtracts the scroll offset of each offset parent when it measures a row, and
 * a phone does not. These values stop the list from being an offset parent, so a drag after
 * scrolling uses the same row offsets as on a phone.
 */
[data-testid='item-list'] {
  position: static !important;
  transform: none !important;
}

#root {
  position: relative;
  overflow: clip;
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    overflow: hidden;
    background: #d9dadd;
  }

  /* A fixed height keeps the panel's top edge still when a section opens. */
  html > body,
  html > aside {
    height: min(844px, 100vh - 48px);
  }

  /* The transform makes the frame the containing block of fixed-position elements. */
  html body {
    flex: none;
    width: 390px;
    overflow: clip;
    border-radius: 36px;
    background: #000;
    box-shadow:
      0 0 0 8px #000,
      0 24px 60px #00000059;
    transform: translateZ(0);
  }

  /* Flattens the app before it is clipped. Otherwise lower layers show at the rounded corners. */
  #root {
    mask: linear-gradient(#000, #000);
  }
}
