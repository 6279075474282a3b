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

/* Scrolls a focused control clear of a sheet's sticky header and of floating buttons and notices. */
:focus-visible {
  scroll-margin-block: 56px 112px;
}

textarea:focus-visible {
  scroll-margin-top: 8px;
}

/* A second ring separates the outline from the background of a filled button. */
button:focus-visible {
  box-shadow: inset 0 0 0 4px var(--card);
}

input:focus-visible,
textarea:focus-visible {
  outline-color: var(--primary);
}

.masthead :focus-visible {
  outline-color: var(--on-brand);
  box-shadow: none;
}

input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor, var(--muted));
  overflow: hidden;
  text-overflow: ellipsis;
}
