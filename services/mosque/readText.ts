import Papa from 'papaparse';
import { splitOnSpaces } from '@/domain/mosque/import/cellText';
import {
  createRefusal,
  MAX_FILE_BYTES,
  MAX_LINE_COUNT,
  MAX_COLUMN_COUNT,
  type Refusal,
  type Sheet,
} from '@/domain/mosque/import/sheet';

/** In order of precedence: a file with semicolons may also have decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];
const MIN_CELLS_PER_LINE = 4;
const MAX_LINE_LENGTH = 5000;

/** Papa's own guess reads only the first lines, which are often titles. */
function findDelimiter(lines: readonly string[]): string | undefined {
  const dataLines = lines.filter((line) => /[\d٠-٩۰-۹]/.test(line));
  return DELIMITERS.find((delimiter) => {
    const isSplit = (line: string): boolean =>
      line.split(delimiter, MIN_CELLS_PER_LINE).length === MIN_CELLS_PER_LINE;
    return dataLines.filter(isSplit).length > dataLines.length / 3;
  });
}

/** A cell of one unescaped `"` is a ditto mark, which Papa would take for an opening quote. */
function replaceDittoQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`([${delimiter}]) *" *(?=[${delimiter}]|$)`, 'gm'), '$1〃');
}

/** Splits CSV, TSV or a pasted table into cells. */
export function readText(rawText: string): Sheet[] | Refusal {
  if (rawText.length > MAX_FILE_BYTES) return createRefusal('tooLarge');
  // Without its NUL bytes, UTF-16 has the same digits and delimiters as UTF-8.
  const text = rawText.replace(/\0/g, '').replace(/\r\n?/g, '\n').trimEnd();
  const lines = text.split('\n', MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return createRefusal('tooManyRows');
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) return createRefusal('noTimes');

  const delimiter = findDelimiter(lines);
  const rows =
    delimiter === undefined
      ? lines.map(splitOnSpaces)
      : Papa.parse<string[]>(replaceDittoQuotes(text, delimiter), { delimiter }).data;
  return [{ name: '', rows: rows.map((row) => row.slice(0, MAX_COLUMN_COUNT)) }];
}
