import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from '../run-expo';
import {
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_IOS_BACKGROUND_MODES,
  EXPECTED_IOS_USAGE_KEYS,
} from './expected-capabilities';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];

function checkIosProject(projectDirectory: string, linkHost: string): void {
  const readPlist = (fileName: string): Record<string, string | string[]> =>
    plist.parse(readFileSync(join(projectDirectory, 'ios/Wayfolk', fileName), 'utf8'));
  const info = readPlist('Info.plist');
  const entitlements = readPlist('Wayfolk.entitlements');

  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(new Set(usageKeys), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(String(info[key]), /Wayfolk/, `${key} has a plugin's default text`);
  }
  assert.deepEqual(new Set(info.UIBackgroundModes), EXPECTED_IOS_BACKGROUND_MODES);
  assert(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  assert(
    readPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes?.length,
    'PrivacyInfo.xcprivacy lacks NSPrivacyCollectedDataTypes',
  );
  assert(entitlements['aps-environment'], 'the entitlements lack aps-environment');
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    `applinks:${linkHost}`,
  ]);
}

async function checkAndroidProject(projectDirectory: string, linkHost: string): Promise<void> {
  const { Manifest, Paths } = AndroidConfig;
  const manifestPath = await Paths.getAndroidManifestAsync(projectDirectory);
  const androidManifest = await Manifest.readAndroidManifestAsync(manifestPath);

  const permissions = androidManifest.manifest['uses-permission']
    ?.filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  assert.deepEqual(new Set(permissions), EXPECTED_ANDROID_PERMISSIONS);

  const application = Manifest.getMainApplicationOrThrow(androidManifest);
  assert.equal(application.$['android:allowBackup'], 'false');

  const intentFilters = Manifest.getMainActivityOrThrow(androidManifest)['intent-filter'] ?? [];
  const linkPathPrefixes = intentFilters
    .flatMap((intentFilter) => intentFilter.data ?? [])
    .filter((element) => element.$['android:host'] === linkHost)
    .map((element) => element.$['android:pathPrefix']);
  assert.deepEqual(linkPathPrefixes, ['/join/', '/claim/']);

  const properties = readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=\d+$/m);
}

/** Generates both native projects in `projectDirectory`, and checks what the app declares. */
export async function checkNativeProjects(projectDirectory: string, apiUrl: string): Promise<void> {
  for (const path of PREBUILD_INPUTS) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });

  const linkHost = new URL(apiUrl).hostname;
  checkIosProject(projectDirectory, linkHost);
  await checkAndroidProject(projectDirectory, linkHost);
  console.log('Both native projects have the expected permissions, background modes and links.');
}
