// Builds Valhalla's routing tiles, once per distinct extract.

import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import { VALHALLA_VERSION } from '@valhallajs/valhallajs';

const VALHALLA_CLI = path.resolve(import.meta.dirname, '../../../node_modules/.bin/valhalla');

/** Returns the configuration as JSON, building the extract's tiles unless they are cached. */
export async function prepareTiles(extractPath, cacheDirectory) {
  const tileDirectory = path.join(cacheDirectory, await hashExtract(extractPath));
  if (!existsSync(tileDirectory)) {
    console.log(`Building routing tiles from ${extractPath}`);
    await mkdir(cacheDirectory, { recursive: true });
    await buildTiles(extractPath, tileDirectory);
  }
  return buildConfig(tileDirectory);
}

async function hashExtract(extractPath) {
  const hash = createHash('sha256').update(VALHALLA_VERSION);
  await pipeline(createReadStream(extractPath), hash);
  return hash.digest('hex');
}

/** Builds in a temporary directory, so that an interrupted build never enters the cache. */
async function buildTiles(extractPath, tileDirectory) {
  const buildDirectory = await mkdtemp(`${tileDirectory}-`);
  try {
    const outputDirectory = path.join(buildDirectory, 'tiles');
    const configPath = path.join(buildDirectory, 'config.json');
    await writeFile(configPath, await buildConfig(outputDirectory));
    await runValhalla('build_tiles', '-c', configPath, extractPath);
    await rename(outputDirectory, tileDirectory).catch((error) => {
      // A concurrent build of the same extract finished first.
      if (error.code !== 'ENOTEMPTY') throw error;
    });
  } finally {
    await rm(buildDirectory, { recursive: true });
  }
}

// The package's `getConfig` passes an option that its own `build_config` 3.9 refuses.
function buildConfig(tileDirectory) {
  return runValhalla(
    'build_config',
    `--mjolnir-tile-dir=${path.resolve(tileDirectory)}`,
    '--mjolnir-tile-extract=',
    '--logging-type=',
  );
}

async function runValhalla(...commandArguments) {
  const { stdout } = await promisify(execFile)(VALHALLA_CLI, commandArguments);
  return stdout;
}
