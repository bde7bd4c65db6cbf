import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage } from '../stack/exit';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;

/** Checks one platform of an `expo export --source-maps` of the production entry point. */
function checkBundle(exportDirectory: string, platform: string): void {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) exitWithMessage(`${directory} holds no source map: export with --source-maps.`);
  const mapPath = path.join(directory, mapName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const findModule = (prefix: string) => sources.find((source) => source.startsWith(prefix));
  // Without this, a change in the format of `sources` would pass the next check unnoticed.
  if (!findModule('/src/')) exitWithMessage(`${mapPath} lists no module under /src/.`);
  const devModule = findModule('/dev/');
  if (devModule) exitWithMessage(`The ${platform} bundle contains ${devModule}.`);

  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  if (size > MAX_BUNDLE_BYTES) {
    exitWithMessage(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

const exportDirectory = process.argv[2] ?? exitWithMessage('Usage: check-bundles.ts DIRECTORY');
PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
