// Exports the production iOS and Android bundles. Fails if one holds development code or exceeds the size limit.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { EXPO_ENVIRONMENT } from '../dev/server/expoEnvironment.js';

const MAX_BYTECODE_BYTES = 7_500_000;
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|mobile\/test)\/|\.test\.jsx?$|\/node_modules\/(jsqr|tesseract\.js|sql\.js|react-native-web)\//;

const outputDirectory = resolve('.cache/bundles');
const readJson = (relativePath) => JSON.parse(readFileSync(resolve(outputDirectory, relativePath), 'utf8'));

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
  cwd: 'mobile',
  env: { ...process.env, ...EXPO_ENVIRONMENT },
});

for (const platform of PLATFORMS) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const byteCount = statSync(resolve(outputDirectory, bundlePath)).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/mobile/App.js')) problems.push('source map must list /mobile/App.js');
  if (byteCount > MAX_BYTECODE_BYTES) problems.push(`must have at most ${MAX_BYTECODE_BYTES} bytes`);
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} modules`);
  for (const problem of problems) console.error(`${platform} bundle: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
