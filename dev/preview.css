@font-face {
  font-family: 'Barlow-Medium';
  src: url('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-ExtraBold';
  src: url('@expo-google-fonts/barlow-condensed/800ExtraBold/BarlowCondensed_800ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone draws no focus ring inside a field. */
input,
textarea {
  outline: none;
}

/* The browser must not scroll or zoom while a finger is on the board. */
[data-testid='board'] {
  touch-action: none;
}

/*
 * A covered screen keeps its layout on a phone. The navigator's display: none would measure each
 * row of a virtualized list as 0 points high, so that the list renders all of its rows.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #cfcab9;
}

.desk iframe {
  border: 6px solid #14171a;
  border-radius: 18px;
  background: #f3f0e7;
}

.desk button {
  padding: 12px 20px;
  border: 2px solid #14171a;
  border-radius: 5px;
  background: #ffd21f;
  box-shadow: 3px 3px #14171a;
  color: #14171a;
  font: 20px 'BarlowCondensed-ExtraBold';
  text-transform: uppercase;
  cursor: pointer;
}
