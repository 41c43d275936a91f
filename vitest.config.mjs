import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Imports the phone's migrations as strings, as Babel's inline-import plugin does for Metro.
const sqlTextPlugin = {
  name: 'sql-text',
  transform: (source, id) => (id.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : null),
};

// Node loads the shared packages faster than Vite's module runner.
const NATIVE_PACKAGES = { server: { deps: { external: [/\/packages\/(assistant|protocol)\//] } } };

const defineProject = (name, include, options = NATIVE_PACKAGES) => ({
  plugins: [sqlTextPlugin],
  test: { name, include, testTimeout: 60_000, hookTimeout: 60_000, expect: { poll: { timeout: 15_000 } }, ...options },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      defineProject('packages', ['packages/*/src/**/*.test.js'], { isolate: false }),
      defineProject('backend', ['backend/src/**/*.test.js']),
      defineProject('mobile', ['mobile/{src,plugins}/**/*.test.js']),
      defineProject('integration', ['test/integration/**/*.test.js']),
    ],
  },
});
