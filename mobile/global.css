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
