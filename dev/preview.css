/* Makes text in the browser preview behave as it does on a phone. Native builds ignore this file. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

[dir='auto'] {
  min-width: 0;
}
