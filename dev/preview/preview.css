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

/* See font-scale.ts. */
[data-font-scale] {
  font-size: var(--scaled-size) !important;
  line-height: var(--scaled-line) !important;
}
