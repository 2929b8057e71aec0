/* Makes the browser behave as a phone does. */

/* React Native swaps the left and right alignment of Text in a right-to-left layout. */
[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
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
