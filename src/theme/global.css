@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: light dark;
  background: var(--page);
}

:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

.masthead :focus-visible {
  outline-color: var(--on-brand);
}

input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor, var(--muted));
}
