import { copyFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
// These two paths are internal to the package, so its version is pinned.
import { setNotificationSounds } from 'expo-notifications/plugin/build/withNotificationsAndroid';
import { withNotificationsIOS } from 'expo-notifications/plugin/build/withNotificationsIOS';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

function listSounds(directory: string, extension: string): string[] {
  return readdirSync(join(__dirname, '..', directory))
    .filter((file) => file.endsWith(extension))
    .map((file) => join(directory, file));
}

/** iOS gets the opening clips, and Android the full athans too. The library's own list goes to both. */
const withAlertSounds: ConfigPlugin = (config) => {
  const chimes = listSounds('assets/sounds', '.wav');
  const clips = listSounds('assets/sounds/voices', '.wav');
  const athans = listSounds('assets/sounds/voices', '.mp3');
  return withDangerousMod(withNotificationsIOS(config, { sounds: [...chimes, ...clips] }), [
    'android',
    (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      setNotificationSounds(projectRoot, [...chimes, ...athans]);
      // Android ignores extensions, so a clip needs a name that differs from its full athan's.
      for (const clip of clips) {
        const resourcePath = `app/src/main/res/raw/${basename(clip, '.wav')}_short.wav`;
        copyFileSync(join(projectRoot, clip), join(platformProjectRoot, resourcePath));
      }
      return android;
    },
  ]);
};

export default withAlertSounds;
