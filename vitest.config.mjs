import { defineConfig } from 'vitest/config';

const defineProject = (name, include) => ({ test: { name, include, testTimeout: 60_000, hookTimeout: 60_000 } });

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
