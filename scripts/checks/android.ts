import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { FONTS } from '@/constants/type';
import { listExpectedSounds } from './expectedSounds';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM maxSdkVersion=32',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

function listLibraryManifestPaths(): string[] {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((packageDirectory) => join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Returns the permissions that `manifestPaths` declare, except those marked `tools:node="remove"`. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const declarations: Partial<Record<string, string>>[] = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const removedNames = declarations
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const permissions = declarations
    .filter((attributes) => !removedNames.includes(attributes['android:name']))
    .map(({ 'android:name': name = '', 'android:maxSdkVersion': maxSdkVersion }) =>
      maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name,
    );
  return [...new Set(permissions)].sort();
}

/** Throws if the generated project's permissions, backup flag, sounds or fonts differ from the expected. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = join(projectDirectory, 'app/src');
  const mainManifestPath = join(sourceDirectory, 'main/AndroidManifest.xml');
  const releaseManifestPath = join(sourceDirectory, 'release/AndroidManifest.xml');

  const manifestPaths = [mainManifestPath, releaseManifestPath, ...listLibraryManifestPaths()];
  assert.deepEqual(await mergePermissions(manifestPaths), EXPECTED_RELEASE_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(mainManifestPath));
  assert.equal(
    application.$['android:allowBackup'],
    'false',
    'Expected android:allowBackup="false"',
  );

  const soundFiles = readdirSync(join(sourceDirectory, 'main/res/raw')).sort();
  assert.deepEqual(soundFiles, listExpectedSounds('android'));

  // Android finds a font by its file name, unless MainApplication registers it under another.
  const applicationSource = readFileSync(
    join(sourceDirectory, 'main/java/app/mizwala/MainApplication.kt'),
    'utf8',
  );
  for (const family of Object.values(FONTS)) {
    const isAsset = existsSync(join(sourceDirectory, `main/assets/fonts/${family}.ttf`));
    assert.ok(
      isAsset || applicationSource.includes(`"${family}"`),
      `Font ${family} is not embedded`,
    );
  }

  // Gradle uses a module's prebuilt copy, without its patch, unless it is listed here.
  const { buildFromSource } = JSON.parse(readFileSync('package.json', 'utf8')).expo.autolinking;
  for (const patchName of readdirSync('patches')) {
    const [packageName] = patchName.split('+');
    assert.ok(buildFromSource.includes(packageName), `buildFromSource lacks ${packageName}`);
  }
}
