@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html {
  background: #e9eaf2;
}

/* The body is the phone's screen. Its transform confines the app's dialogs. */
body {
  height: 100vh;
  margin: 0;
  transform: translateZ(0);
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

#panel {
  position: absolute;
  top: 100%;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  color: #333;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  min-width: 0;
  margin: 0 0 10px;
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #fff;
}

#panel legend {
  float: left;
  width: 100%;
  padding: 0;
  font-weight: 700;
}

#panel p {
  width: 100%;
  margin: 0;
}

#panel input[type='file'] {
  max-width: 100%;
}

@media (min-width: 780px) {
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: 20px 0 0 calc(50% - 370px);
    border-radius: 4px;
    box-shadow: 0 0 0 12px #1c1c22;
  }

  #panel {
    top: -12px;
    left: 430px;
    width: 320px;
    padding: 0;
  }
}

/* Mirrored, like a phone's front camera preview. */
.camera-preview > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
  transform: scaleX(-1);
}
