import { defineConfig } from 'vitest/config';

/** Runs every `.test.ts`. The `.test.tsx` files need React Native, and run under Jest. */
export default defineConfig({
  test: {
    include: ['{domain,server,app,tests}/**/*.test.ts'],
    // No test company is in this timezone, so code that leans on the machine's own zone fails.
    env: { TZ: 'America/Sao_Paulo' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
