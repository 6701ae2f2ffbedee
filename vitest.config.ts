import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const REFERENCE_TESTS = '{core,backend,frontend,e2e}/**/*.reference.test.ts';

const project = (name: string, include: string, more: object = {}) => ({
  extends: true as const,
  test: { name, include: [include], exclude: ['**/node_modules/**', REFERENCE_TESTS], ...more },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    // Generous, because a slow machine is no reason to fail: timings belong in the benchmarks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['core/src/testing/seed.ts'],
    projects: [
      project('unit', '{core,frontend}/**/*.test.ts'),
      project('backend', '{backend,e2e}/**/*.test.ts', { env: { TEST_DATABASE_URL: '' } }),
      // The same tests again, less those that have a database of their own or none.
      project('postgres', 'backend/src/{routes,providers}/**/*.test.ts', {
        globalSetup: 'backend/src/testing/postgresSetup.ts',
      }),
      project('reference', REFERENCE_TESTS, { exclude: ['**/node_modules/**'] }),
    ],
  },
});
