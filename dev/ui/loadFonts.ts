import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import DSEG7 from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import { loadAsync } from 'expo-font';
import ICON_FONT from '@/assets/fonts/MaterialDesignIcons.ttf';
import { FONTS } from '@/constants/type';

/** A phone build embeds these fonts. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.led]: DSEG7,
    [FONTS.arabic]: ScheherazadeNew_400Regular,
    [FONTS.icons]: ICON_FONT,
  });
}
