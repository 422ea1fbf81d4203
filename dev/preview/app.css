/* Barlow has Latin letters only. A phone falls back to its sans-serif font, and a browser to a serif one. */
@font-face {
  font-family: 'Barlow-Medium';
  src: local('Arial'), local('Liberation Sans');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: local('Arial Bold'), local('Liberation Sans Bold');
}
@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: local('Arial Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  user-select: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone moves a transformed view without redrawing it; a browser needs this hint to do the same. */
[style*='transform'] {
  will-change: transform;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
