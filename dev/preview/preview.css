/* The families are named as react-native-web asks for them, so that text looks as on Android. */
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 300;
  src: url('/node_modules/@expo-google-fonts/roboto/300Light/Roboto_300Light.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('/node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('/node_modules/@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('/node_modules/@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
}
@font-face {
  font-family: 'Noto Serif';
  font-weight: 700;
  src: url('/node_modules/@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
input,
textarea {
  outline: none;
}
[style*='font-family: serif'] {
  font-family: 'Noto Serif', serif !important;
}

.control-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: auto;
  padding: 16px;
  background: #e5e1d6;
  color: #1c1917;
  font:
    14px Roboto,
    sans-serif;
}
.phone {
  max-height: calc(100vh - 52px);
  border: 10px solid #16201f;
  border-radius: 38px;
}
.controls {
  display: grid;
  gap: 14px;
  width: 240px;
}
.controls h1 {
  margin: 0;
  font: 700 22px 'Noto Serif';
}
.controls label {
  display: grid;
  gap: 4px;
  font-weight: 500;
}
.controls select,
.controls input,
.controls button {
  padding: 8px;
  font: inherit;
}
.leaflet-container {
  background: transparent;
}
.leaflet-marker-icon {
  outline: none;
}
