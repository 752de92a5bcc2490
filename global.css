@tailwind base;
@tailwind components;
@tailwind utilities;

/* A field's box shows its focus, and a sheet takes focus only to hand it on. */
input,
textarea,
[role$='dialog'] {
	outline: none;
}
