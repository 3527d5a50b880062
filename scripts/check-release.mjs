// Fails if a release bundle in dist/ contains a module from dev/, test/ or bench/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);

  // Guards the next assertion against a change in the format of source paths.
  assert(
    sources.some((source) => /^\/?src\/register-app/.test(source)),
    `The ${platform} source map does not list src/register-app`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development modules`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
