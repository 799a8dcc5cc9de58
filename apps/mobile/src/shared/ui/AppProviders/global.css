html {
  background: #15111f;
  color-scheme: dark;
  /* A stroke or a trackpad pan near the edge must not navigate back or reload. */
  overscroll-behavior: none;
}

/* Important because react-native-web resets outlines with a class. */
:focus-visible {
  outline: 2px solid #ffd23f !important;
  outline-offset: -2px;
}

[aria-label='Drawing surface'] {
  cursor: crosshair;
}
