@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset would otherwise win over placeholderTextColor, with a grey too pale to read. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}

/* As on a phone, a larger font setting enlarges the text and leaves the space around it alone. */
html {
  font-size: 16px;
}

/* Shows while the app loads, which would otherwise be white in the dark theme too. */
body {
  background: var(--page);
}

/* On a phone a word that is wider than its box wraps. A browser would let it stick out. */
:where(div[dir='auto']) {
  min-width: 0;
  max-width: 100%;
}

input {
  text-overflow: ellipsis;
}

/* It grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/*
 * The router takes a covered screen out of the layout. Its lists would then find every row 0 high, and spend
 * seconds drawing hundreds more to fill the window.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
