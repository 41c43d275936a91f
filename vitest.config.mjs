import { defineConfig } from 'vitest/config';

// Imports the phone's migrations as strings, as Babel's inline-import plugin does for Metro.
const sqlTextPlugin = {
  name: 'sql-text',
  transform: (source, id) => (id.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : null),
};

const defineProject = (name, include) => ({
  plugins: [sqlTextPlugin],
  test: { name, include, testTimeout: 60_000, hookTimeout: 60_000 },
});

export default defineConfig({
  test: {
    maxWorkers: 3,
    projects: [
      defineProject('packages', ['packages/*/src/**/*.test.js']),
      defineProject('backend', ['backend/src/**/*.test.js']),
      defineProject('mobile', ['mobile/{src,plugins}/**/*.test.js']),
      defineProject('web', ['web/src/**/*.test.js']),
      defineProject('integration', ['test/integration/**/*.test.js']),
    ],
  },
});
