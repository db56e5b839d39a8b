@font-face {
  font-family: Nunito-Medium;
  src: url(../../src/assets/fonts/Nunito-Medium.ttf);
}
@font-face {
  font-family: Nunito-Bold;
  src: url(../../src/assets/fonts/Nunito-Bold.ttf);
}
@font-face {
  font-family: Nunito-Black;
  src: url(../../src/assets/fonts/Nunito-Black.ttf);
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  /* As on a phone, dragging selects no text. */
  user-select: none;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
}

#panel {
  display: none;
}

@media (min-width: 900px) and (min-height: 500px) {
  body.framed {
    background: #2a3238;
  }

  /* The divs are the app's sheets, which react-native-web appends to the body. */
  .framed #app,
  .framed > div:has([aria-modal]) {
    position: fixed;
    inset: 50% auto auto calc(50% - 350px);
    width: 390px;
    height: min(844px, 100% - 24px);
    transform: translateY(-50%);
    overflow: hidden;
    border-radius: 20px;
  }

  .framed #app {
    outline: 6px solid #11161a;
  }

  .framed #panel {
    display: grid;
    gap: 8px;
    position: fixed;
    inset: 50% auto auto calc(50% + 80px);
    width: 270px;
    transform: translateY(-50%);
    color: #fff;
    font: 15px system-ui;
  }

  #panel h2 {
    margin: 16px 0 0;
    font-size: 15px;
  }

  #panel :is(button, select, output) {
    padding: 8px;
    font: inherit;
  }

  #panel output {
    background: #11161a;
  }
}
