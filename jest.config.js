/** Runs every `.test.tsx` under both phone presets. The `.test.ts` files run under Vitest. */
import { availableParallelism } from 'node:os';
import { env } from 'node:process';

// No test company is in this timezone, so code that leans on the phone's own zone fails.
env.TZ = 'America/Sao_Paulo';
// Expo's own fetch needs native code. This leaves Node's in place.
env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function projectFor(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))',
    ],
  };
}

export default {
  projects: [projectFor('ios'), projectFor('android')],
  // The acceptance tests often wait on their server, so Jest need not keep a core free.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 180_000,
};
