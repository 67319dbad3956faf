@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset would otherwise win over placeholderTextColor, with a grey too pale to read. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
