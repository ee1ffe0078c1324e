html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

div,
textarea {
  scrollbar-width: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* The system font scale. Icons opt out of it, and some text limits it. */
body
  > div
  :is([dir='auto'], input, textarea):not([style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

[data-testid='scale-limited-text'] {
  --font-scale: var(--limited-font-scale);
}

#controls {
  display: none;
}

@media (min-width: 900px) {
  html {
    --frame-height: min(844px, 100vh - 40px);
    display: grid;
    place-items: center;
    color-scheme: light dark;
    background: light-dark(#dfe2ea, #202228);
  }

  body {
    position: relative;
    width: 390px;
    height: var(--frame-height);
    margin-right: 320px;
    border-radius: 46px;
    box-shadow:
      0 0 0 10px #08090b,
      0 0 0 11px #4a4d57,
      0 24px 60px #0006;
  }

  /* The transform confines dialogs, which are fixed and portaled to the body, to the frame. */
  body > div {
    position: absolute;
    inset: 0;
    overflow: hidden;
    border-radius: inherit;
    transform: translateZ(0);
  }

  /* A desktop browser reports no safe area, so the frame supplies a phone's, measured from the window's edges. */
  body > div[style*='safe-area-inset-top'] {
    --frame-margin: calc((100vh - var(--frame-height)) / 2);
    padding-top: calc(var(--frame-margin) + 47px) !important;
    padding-bottom: calc(var(--frame-margin) + 34px) !important;
  }

  #controls {
    display: block;
    position: absolute;
    top: 12px;
    left: calc(100% + 60px);
    width: 260px;
    font: 14px/1.45 Inter-Regular;
  }

  #controls h1 {
    margin: 0 0 16px;
    font: 24px SourceSerif4-SemiBold;
  }

  #controls :is(nav, form, label) {
    display: grid;
    gap: 4px;
  }

  #controls form {
    gap: 12px;
    margin-top: 20px;
  }

  #controls :is(a, input, select, button) {
    padding: 7px 12px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#fff9, #ffffff14);
    color: inherit;
    font: inherit;
    text-decoration: none;
  }

  #controls :is([aria-current='true'], button) {
    background: #1f6b4a;
    color: #fff;
  }
}
