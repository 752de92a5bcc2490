import { defineConfig } from 'drizzle-kit';

export default defineConfig({
	dialect: 'sqlite',
	driver: 'expo',
	casing: 'snake_case',
	schema: ['./db/schema.ts', './db/mirror/schema.ts'],
	out: './drizzle',
});
