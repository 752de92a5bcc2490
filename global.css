@tailwind base;
@tailwind components;
@tailwind utilities;

/* A field's box shows its focus, and a sheet takes focus only to hand it on. */
input,
textarea,
[role$='dialog'] {
	outline: none;
}

input {
	text-overflow: ellipsis;
}

/* Tailwind's base styles would otherwise override placeholderTextColor with a low-contrast gray. */
input::placeholder,
textarea::placeholder {
	color: var(--soft);
}
