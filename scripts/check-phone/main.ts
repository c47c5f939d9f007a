// Checks what can be built for a phone without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './bundles';
import { checkNativeProjects } from './native-projects';

const API_URL = 'https://wayfolk.example';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'wayfolk-phone-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));

async function checkPhoneBuild(): Promise<void> {
  await checkNativeProjects(join(temporaryDirectory, 'project'), API_URL);
  checkBundles(join(temporaryDirectory, 'export'), API_URL);
}

void checkPhoneBuild();
