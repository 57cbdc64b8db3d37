import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import DSEG7 from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/type';
import { loadWording, type Wording } from '@/locales/wording';
import { ALERT_RECORD_NAMES } from '@/services/alerts/alertRecords';
import type { Core } from '@/services/core';

/** Loads what the first screen needs. The cities and the Khatma records wait until they are used. */
export async function start({ store }: Core): Promise<Wording> {
  const fonts = loadAsync({
    [FONTS.led]: DSEG7,
    [FONTS.arabic]: ScheherazadeNew_400Regular,
    ...MaterialCommunityIcons.font,
  });
  const wording = store
    .load([...ALERT_RECORD_NAMES, 'lastTap', 'declinedSpots', 'dhikrProgress'])
    .then(() => loadWording(store.get('settings')));
  await Promise.allSettled([fonts, wording]);
  return wording;
}
