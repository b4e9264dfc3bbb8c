@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --frame-margin: 0px;
  height: 100%;
  overflow: hidden;
  background: #dce4e7;
  -webkit-font-smoothing: antialiased;
}

/* The body is the phone. Its transform keeps modals, which are fixed, inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#app * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
body > :not(#preview) input {
  outline: none;
}

/* Gives a switch (a track, a thumb and an input) the size and shape of the one on iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  top: 2px;
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
  box-shadow: none;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 22px;
}

/* react-native-safe-area-context reads the window's insets from this padding. */
body > div[style*='safe-area-inset'] {
  padding: calc(var(--frame-margin) + var(--inset-top)) 0
    calc(var(--frame-margin) + var(--inset-bottom)) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 20000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 34px;
  color: #fff;
  font: 15px Figtree-SemiBold;
  pointer-events: none;
}

.status-bar svg {
  fill: currentColor;
}

@media (max-height: 700px) and (max-width: 799px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (min-width: 800px) {
  :root {
    --frame-margin: max(12px, (100vh - 844px) / 2);
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: calc(100vh - 2 * var(--frame-margin));
    margin-right: 360px;
  }

  /* Masks the corners, since clipping the body would hide the panel too. */
  body::after {
    content: '';
    position: fixed;
    inset: 0;
    z-index: 20001;
    border-radius: 40px;
    box-shadow: 0 0 0 6px #12262b, 0 0 0 20px #dce4e7;
    pointer-events: none;
  }
}
