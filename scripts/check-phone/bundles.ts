import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from '../run-expo';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test|e2e|scripts|server)\//,
  /^\/src\/.*\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|maplibre-gl|@testing-library)\//,
  // The Node builds of axios and Socket.IO need Buffer and net, which a phone lacks.
  /\/node_modules\/(ws|xmlhttprequest-ssl|axios\/dist\/node)\//,
  /\/engine\.io-(client\/.*\.node|parser\/.*codePacket)\.js$/,
];
/** Hermes ships no compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // This also proves that the paths have the form that FORBIDDEN_SOURCE_PATTERNS expects.
  assert(
    sources.includes('/src/app/adapters/index.ts'),
    `the ${platform} bundle lacks the native adapters`,
  );
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  assert(
    forbiddenSources.length === 0,
    `the ${platform} bundle contains ${forbiddenSources.join(', ')}`,
  );

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform} bundle: ${sizeMb} MB, ${sources.length} modules, no dev or test code`);
}

/** Exports both release bundles, and checks the file lists of their source maps. */
export function checkBundles(outputDirectory: string, apiUrl: string): void {
  // Metro caches the inlined `apiUrl` under TMPDIR, where a real release build must not find it.
  const cacheDirectory = join(tmpdir(), 'wayfolk-check-phone-cache');
  mkdirSync(cacheDirectory, { recursive: true });
  runExpo(
    [
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    { env: { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: cacheDirectory } },
  );

  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, join(outputDirectory, metadata.fileMetadata[platform].bundle));
  }
}
