@font-face {
  font-family: 'Noto Sans';
  font-display: swap;
  src: url('../App/Assets/Fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 700;
  font-display: swap;
  src: url('../App/Assets/Fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: only light;
}

#root {
  display: flex;
}

/* The launch screen, until the app covers it. */
body {
  background: #fff url('/icon.svg') center / 96px no-repeat;
}

/* A screen that is not in front keeps its layout, so that going back only has to paint it. */
[data-layer][aria-hidden='true'] {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  [data-layer][aria-hidden='true'] {
    display: none;
  }
}

[data-menu] {
  position: fixed;
  inset: 0;
  outline: none;
}

[data-menu] > * {
  overflow: hidden auto;
}

[data-menu]:not([aria-modal]) {
  visibility: hidden;
}

[data-menu][aria-modal] > * {
  animation: slide-down 120ms;
}

@keyframes slide-down {
  from {
    translate: 0 -8px;
  }
}

[data-tappable] {
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

[data-tappable]:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 3px solid #0a6b5c;
  outline-offset: -3px;
}

/* The ring covers a field's red border. */
[aria-invalid='true']:focus-visible {
  outline-color: #c62828;
}
