/* Removes the browser behavior that an iPhone app does not have. */
body {
  background: #0a0a0a;
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

input,
textarea {
  outline: none;
}

[data-testid='phone-screen'] * {
  scrollbar-width: none;
}

/* react-native-web ignores snapToInterval, which stops a wheel on a row on the iPhone. */
[role='slider'] > div {
  scroll-snap-type: y mandatory;
}

[role='slider'] > div > div > div {
  scroll-snap-align: center;
}
