import { strFromU8, unzipSync, type UnzipFileInfo, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {
  createRefusal,
  MAX_COLUMN_COUNT,
  MAX_LINE_COUNT,
  MAX_UNPACKED_BYTES,
  type Refusal,
  type Sheet,
} from '@/domain/mosque/import/sheet';
import { DAY, SECOND } from '@/domain/time/instant';

/** A cell that has content, and three letters or four digits in its address. */
const LONG_CELL_REFERENCE = / r="(?=[A-Z]{3}|[A-Z]+\d{4})([A-Z]+)(\d+)"(?:[^>]*[^/>])?>/g;

/** Reads the sizes from the archive's directory, and inflates nothing. */
function getUnpackedSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  return size;
}

function isCellDataPart({ name }: UnzipFileInfo): boolean {
  return /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.(?:xml|rels)$/.test(name) && !/calcChain/.test(name);
}

/** read-excel-file pads every row up to the last cell, which can exhaust memory. */
function hasDistantCell(part: Uint8Array): boolean {
  for (const [, column = '', row] of strFromU8(part, true).matchAll(LONG_CELL_REFERENCE)) {
    if (column.length > 2 || Number(row) > MAX_LINE_COUNT) return true;
  }
  return false;
}

function formatCell(value: unknown): string {
  // A time with no number format is a fraction of a day.
  const isDayFraction = typeof value === 'number' && value > 0 && value < 1;
  if (!isDayFraction && !(value instanceof Date)) return String(value ?? '');
  const instant = isDayFraction ? value * DAY : Number(value);
  const rounded = Math.round(instant / SECOND) * SECOND;
  const [date = '', time = ''] = new Date(rounded).toJSON()?.split(/[T.]/) ?? [];
  return rounded > DAY && rounded % DAY === 0 ? date : time.replace(/:00$/, '');
}

/** Reads every sheet of an XLSX file that has cells. Rejects if the file is damaged. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | Refusal> {
  if (getUnpackedSize(bytes) > MAX_UNPACKED_BYTES) return createRefusal('tooLarge');
  // read-excel-file inflates a part of 512 KB or more in a Worker, which Hermes lacks, so it is
  // given an archive with no compression. fflate never inflates past a part's declared size.
  const parts = unzipSync(bytes, { filter: isCellDataPart });
  if (Object.values(parts).some(hasDistantCell)) return createRefusal('tooManyRows');
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.slice(0, MAX_COLUMN_COUNT).map(formatCell)),
    }));
}
