import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout = 60_000) => ({
  extends: true as const,
  test: { name, include, testTimeout, hookTimeout: 180_000 },
});

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['tests/support/seed-properties.ts'],
    projects: [
      project('rules', ['{utils,api/contract}/**/*.test.ts']),
      project('server', ['api/server/**/*.test.ts', 'tests/api/**/*.test.ts']),
      project('operations', ['tests/operations/**/*.test.ts'], 900_000),
      project('samples', ['tests/samples/**/*.test.ts'], 600_000),
    ],
  },
});
