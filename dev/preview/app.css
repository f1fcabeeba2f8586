html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #ffb800;
  color: #0f172a;
  font: 16px Inter-Bold;
}

/* A phone has overlay scroll bars and draws no ring around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Android's status and gesture bars: react-native-safe-area-context measures this element. */
body > [style*='safe-area-inset'] {
  padding: 24px 0 16px !important;
}

/* Keep inactive screens laid out, so that FlashList retains its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url(/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

@font-face {
  font-family: Inter-Regular;
  src: url(/src/assets/fonts/Inter-Regular.ttf);
}

@font-face {
  font-family: Inter-SemiBold;
  src: url(/src/assets/fonts/Inter-SemiBold.ttf);
}

@font-face {
  font-family: Inter-Bold;
  src: url(/src/assets/fonts/Inter-Bold.ttf);
}

@font-face {
  font-family: Inter-Black;
  src: url(/src/assets/fonts/Inter-Black.ttf);
}
