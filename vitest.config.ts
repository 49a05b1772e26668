import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,backend}/**/*.test.ts'],
    setupFiles: ['packages/domain/test/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
