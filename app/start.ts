import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import DSEG7 from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/type';
import { loadLocalization, type Localization } from '@/locales/localization';
import { ALERT_RECORD_NAMES } from '@/services/alerts/alertRecords';
import type { AppServices } from '@/services/appServices';

/** Loads what the first screen needs. The cities and the Khatma records wait until they are used. */
export async function start({ store }: AppServices): Promise<Localization> {
  const fonts = loadAsync({
    [FONTS.led]: DSEG7,
    [FONTS.arabic]: ScheherazadeNew_400Regular,
    ...MaterialCommunityIcons.font,
  });
  const localization = store
    .load([...ALERT_RECORD_NAMES, 'lastTap', 'declinedSpots', 'dismissedOffers', 'dhikrProgress'])
    .then(() => loadLocalization(store.get('settings')));
  await Promise.allSettled([fonts, localization]);
  return localization;
}
