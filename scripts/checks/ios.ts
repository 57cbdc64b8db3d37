import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { FONTS } from '@/constants/type';
import { LANGUAGES } from '@/domain/language';
import { listExpectedSounds } from './expectedSounds';

const EXPECTED_ENTITLEMENTS = { 'com.apple.developer.usernotifications.time-sensitive': true };
const EXPECTED_USAGE_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];
const EXPECTED_BACKGROUND_MODES = ['audio', 'fetch', 'processing'];

/** Throws if the generated project's entitlements, usage texts or sounds differ from the expected. */
export function checkIosProject(projectDirectory: string): void {
  const readText = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8');

  assert.deepEqual(
    { ...plist.parse(readText('Mizwala/Mizwala.entitlements')) },
    EXPECTED_ENTITLEMENTS,
  );

  const infoPlist = plist.parse(readText('Mizwala/Info.plist'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), EXPECTED_BACKGROUND_MODES);

  assert.equal(infoPlist.UIAppFonts.length, Object.keys(FONTS).length);

  // An app built with Xcode 27 stops at launch without the scene life cycle.
  assert.ok(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  assert.match(readText('Mizwala/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);

  for (const language of LANGUAGES) {
    const path = `Mizwala/Supporting/${language}.lproj/InfoPlist.strings`;
    for (const key of usageKeys) assert.ok(readText(path).includes(key), `${path} lacks ${key}`);
  }

  const soundFiles = readdirSync(join(projectDirectory, 'Mizwala')).filter((name) =>
    /\.(wav|mp3)$/.test(name),
  );
  assert.deepEqual(soundFiles.sort(), listExpectedSounds('ios'));
  const xcodeProject = readText('Mizwala.xcodeproj/project.pbxproj');
  for (const name of soundFiles) {
    assert.ok(xcodeProject.includes(`${name} in Resources`), `${name} is not a bundle resource`);
  }
}
