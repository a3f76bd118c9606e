/** Fails unless the exported iOS and Android bundles are free of dev/ and test/. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapNames = readdirSync(bundleDirectory).filter((name) => name.endsWith('.map'));
  assert.equal(mapNames.length, 1, `Expected one source map in ${bundleDirectory}`);

  const mapPath = path.join(bundleDirectory, mapNames[0]);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  assert.ok(sources.includes('/index.ts'), `${mapPath} does not list the entry as /index.ts`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains dev/ or test/ modules`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB`);
}
