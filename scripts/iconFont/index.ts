// Writes the subset of the icon font that GLYPH_NAMES lists, and the code point of each glyph.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { command } from '../command';
import { GLYPH_NAMES } from './glyphNames';

const SOURCE_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = 'assets/fonts';

void command(async () => {
  const allCodePoints: Record<string, number> = JSON.parse(
    readFileSync(`${SOURCE_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  );
  const entries = GLYPH_NAMES.map((name) => {
    const codePoint = allCodePoints[name];
    if (codePoint === undefined) throw new Error(`The icon font has no glyph "${name}"`);
    return [name, codePoint] as const;
  });
  const font = await subsetFont(
    readFileSync(`${SOURCE_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...entries.map(([, codePoint]) => codePoint)),
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/MaterialDesignIcons.ttf`, font);
  writeFileSync(
    `${OUTPUT_DIRECTORY}/codePoints.json`,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
});
