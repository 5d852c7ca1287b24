import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/print-reset-code.ts'],
      // Shared chunks stay beside the entries, one folder below the migrations that they read.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
});
