@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../assets/fonts/IBMPlexSansArabic-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../assets/fonts/IBMPlexSansArabic-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
}
body {
  overflow: hidden;
  background: #1a2540;
}
#root {
  display: flex;
}
* {
  scrollbar-width: thin;
}
