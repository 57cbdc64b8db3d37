import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import codePoints from '@/assets/fonts/codePoints.json';

test('the source names every glyph that is shipped', () => {
  const source = ['components', 'constants', 'screens']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
    )
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  expect(
    Object.keys(codePoints).filter((name) => !new RegExp(`['"]${name}['"]`).test(source)),
  ).toEqual([]);
});
