/* Makes the browser's text inputs behave like a phone's. */
textarea {
  field-sizing: content;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A browser scrolls `overflow: hidden` ancestors to a focused input while its sheet slides in. */
div[style*='overflow']:has([role='dialog']) {
  overflow: clip !important;
}
