@tailwind base;
@tailwind components;
@tailwind utilities;

/* Wraps Korean between words, as lineBreakStrategyIOS does on the phone. */
body {
  word-break: keep-all;
}

/* A phone draws no focus ring inside a text field, and gives it no intrinsic width. */
input,
textarea {
  outline: none;
  min-width: 0;
}

/* A multiline field grows with its text, as on the phone. */
textarea {
  field-sizing: content;
}
