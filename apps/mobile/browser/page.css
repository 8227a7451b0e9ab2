@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
  font-display: fallback;
}

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
