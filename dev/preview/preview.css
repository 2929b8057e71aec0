/* Makes the browser behave as a phone does. */

/* React Native swaps the left and right alignment of Text in a right-to-left layout. */
[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
}

/* Yoga measures Text within its parent's width, and shrinks it only on request, then also below its longest word. */
:where(div[dir]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A browser scrolls an `overflow: hidden` container to reveal a focused control, which would lift the sheet. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* emulateFontScale.ts sets these variables. */
[style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* The status bar's glyphs are white on a dark backdrop and black on a light one. */
#status-bar {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  -webkit-mask-image: linear-gradient(black, black);
  -webkit-mask-clip: text;
}
