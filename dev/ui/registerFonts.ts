import SCHEHERAZADE from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';
import DSEG7 from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import ICON_FONT from '@/assets/fonts/MaterialDesignIcons.ttf';
import { FONTS } from '@/constants/type';

/** In a web bundle an imported font is its URL. */
const FONT_URLS = { [FONTS.led]: DSEG7, [FONTS.arabic]: SCHEHERAZADE, [FONTS.icons]: ICON_FONT };

/** A phone build embeds these fonts. */
export function registerFonts(): void {
  for (const [family, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace(family, `url("${url}")`));
  }
}
