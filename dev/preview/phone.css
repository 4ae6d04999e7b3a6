.phone-screen {
  --inset-top: 24px;
  --inset-bottom: 20px;
  background: #0f1115;
}

/* react-native-safe-area-context measures this element's padding, as env() cannot be set. */
.phone-screen > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone shows no scroll bars and no focus ring around a text field. */
.phone-screen * {
  scrollbar-width: none;
}

.phone-screen :is(input, textarea) {
  outline: none;
}

.phone-screen::before,
.phone-screen::after {
  position: fixed;
  left: 50%;
  z-index: 10000;
  border-radius: 20px;
  translate: -50%;
  pointer-events: none;
}

/* The home indicator. */
.phone-screen::after {
  content: '';
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7f8a92;
}

/* A current phone, with a camera cut-out. */
@media (width < 600px) and (height >= 700px) {
  .phone-screen {
    --inset-top: 50px;
    --inset-bottom: 34px;
  }

  .phone-screen::before {
    content: '';
    top: 11px;
    width: 112px;
    height: 31px;
    background: #000;
  }
}

/* A small phone with a home button. */
@media (width < 600px) and (height < 700px) {
  .phone-screen {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .phone-screen::after {
    content: none;
  }
}
