/* Makes the browser's text inputs behave like a phone's. */
textarea {
  field-sizing: content;
}

input,
textarea {
  min-width: 0;
  outline: none;
}
