import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './api/server/**/tables.ts',
  out: './api/server/migrations',
});
