@font-face {
  font-family: Rubik-Regular;
  src: url('Rubik-Regular.ttf');
}
@font-face {
  font-family: Rubik-Medium;
  src: url('Rubik-Medium.ttf');
}
@font-face {
  font-family: Rubik-SemiBold;
  src: url('Rubik-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators overlay the content and take no width. */
* {
  scrollbar-width: none;
}

/* A multiline TextInput grows with its content, as on a phone. */
textarea {
  field-sizing: content;
}

/* A system text size of 200%. Scale-capped text stops at 130%, as on a phone. */
html.large-text {
  font-size: 200%;

  [data-testid='scale-capped-text'] {
    zoom: 0.65;
  }
}

.video-player {
  position: absolute;
  width: 100%;
  height: 100%;
}

.date-time-picker {
  min-height: 48px;
  padding: 0 16px;
  border-radius: 14px;
  background: light-dark(#ecf1f3, #34383c);
  color: CanvasText;
  color-scheme: light;
  font: 1rem Rubik-Medium;

  &[data-dark='true'] {
    color-scheme: dark;
  }
}

.system-dialog,
.system-notification {
  border-radius: 18px;
  background: light-dark(#f6f6f8, #2c2c2e);
  box-shadow: 0 8px 32px #0005;
  color: CanvasText;
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.system-dialog {
  width: 320px;
  padding: 20px 20px 8px;

  &::backdrop {
    background: #0006;
  }

  h2 {
    margin-bottom: 8px;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    white-space: pre-wrap;
  }

  form {
    display: flex;
    margin-top: 8px;
  }

  button {
    flex: 1;
    min-height: 48px;
    color: light-dark(#0068c9, #5dbfff);
    font-weight: 600;
  }
}

.system-notification {
  position: fixed;
  inset: calc(8px + env(safe-area-inset-top)) 8px auto;
  z-index: 10000;
  display: grid;
  grid-template-columns: 1fr 48px;

  button:first-child {
    padding: 12px 0 12px 16px;
    text-align: left;
  }

  strong {
    display: block;
  }
}
