@import '@fontsource/be-vietnam-pro/400.css';
@import '@fontsource/be-vietnam-pro/500.css';
@import '@fontsource/be-vietnam-pro/600.css';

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
