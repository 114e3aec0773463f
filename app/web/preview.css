@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html {
  color-scheme: light dark;
  background: light-dark(#dcdce2, #1c1c1e);
}

html,
body,
#app {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

/* A phone's width, also in a desktop window. */
#app {
  display: flex;
  max-width: 480px;
  margin: auto;
  background: light-dark(#f2f2f6, #000);
}

/* Groups clip their rows, which would hide a ring drawn outside. */
:focus-visible {
  outline-offset: -2px;
}

/* A covered screen keeps its layout, as on a phone. A list with no height would draw every row. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser's stand-in for a switch's hitSlop. */
#app input[role='switch'] {
  inset: -12px -2px;
  width: 44px;
  height: 44px;
}
