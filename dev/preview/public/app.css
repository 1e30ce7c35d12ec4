@font-face {
  font-family: 'Barlow-Medium';
  src: url('/static/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('/static/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: 'Barlow-ExtraBold';
  src: url('/static/fonts/Barlow-ExtraBold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-ExtraBold';
  src: url('/static/fonts/BarlowCondensed-ExtraBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
  user-select: none;
}

/* A covered screen keeps its size, as on a phone. At size 0 a FlashList mounts all of its rows. */
#app :is([aria-hidden='true'], [hidden])[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
  opacity: 0;
}

/* A multiline input grows with its text, as on a phone. */
#app textarea {
  field-sizing: content;
}
