import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ANDROID_12_ONLY = {
  'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
  'android:maxSdkVersion': '32',
};

/** Android 12 predates USE_EXACT_ALARM, and app.json cannot limit a permission to a version. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== ANDROID_12_ONLY['android:name'],
    );
    manifest['uses-permission'] = [...others, { $: ANDROID_12_ONLY }];
    return android;
  });

export default withExactAlarms;
