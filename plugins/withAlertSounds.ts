import { readdirSync } from 'node:fs';
import { join } from 'node:path';
// These two paths are internal to the package, so its version is pinned.
import { setNotificationSounds } from 'expo-notifications/plugin/build/withNotificationsAndroid';
import { withNotificationsIOS } from 'expo-notifications/plugin/build/withNotificationsIOS';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

function soundsIn(folder: string, extension: string): string[] {
  return readdirSync(join(__dirname, '..', folder))
    .filter((file) => file.endsWith(extension))
    .map((file) => join(folder, file));
}

/** iOS gets the short clips and Android the whole athans. The library's own list goes to both. */
const withAlertSounds: ConfigPlugin = (config) => {
  const chimes = soundsIn('assets/sounds', '.wav');
  const clips = soundsIn('assets/sounds/voices', '.wav');
  const athans = soundsIn('assets/sounds/voices', '.mp3');
  return withDangerousMod(withNotificationsIOS(config, { sounds: [...chimes, ...clips] }), [
    'android',
    (android) => {
      setNotificationSounds(android.modRequest.projectRoot, [...chimes, ...athans]);
      return android;
    },
  ]);
};

export default withAlertSounds;
