@font-face {
  font-family: Jost-Regular;
  src: url('@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf');
}
@font-face {
  font-family: Jost-Medium;
  src: url('@expo-google-fonts/jost/500Medium/Jost_500Medium.ttf');
}
@font-face {
  font-family: Jost-SemiBold;
  src: url('@expo-google-fonts/jost/600SemiBold/Jost_600SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #26323d;
}

/* A narrow window is the phone, and the controls follow below it. */
#phone {
  position: relative;
  display: flex;
  height: 100vh;
  overflow: hidden;
  user-select: none;
}

#controls {
  padding: 24px;
  color: #f2f7fb;
  font: 16px Jost-Regular;
}
#controls h1 {
  margin: 0 0 16px;
  font: 24px Jost-SemiBold;
}
#controls label,
#controls button {
  display: block;
  margin: 12px 0;
}
#controls select,
#controls button {
  padding: 6px 10px;
  font: inherit;
}

@media (min-width: 900px) {
  body {
    display: flex;
    justify-content: center;
  }
  #phone {
    width: 390px;
  }
}

/* The app takes a window of this size for a tablet. */
@media (min-width: 900px) and (min-height: 1000px) {
  #phone {
    width: 760px;
  }
}
