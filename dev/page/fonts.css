@font-face {
  font-family: Manrope-Regular;
  src: url('../../mobile/assets/fonts/Manrope-Regular.ttf');
}

@font-face {
  font-family: Manrope-Medium;
  src: url('../../mobile/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-SemiBold;
  src: url('../../mobile/assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../mobile/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../mobile/assets/fonts/Manrope-ExtraBold.ttf');
}
