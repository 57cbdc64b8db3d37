import { strToU8, zipSync } from 'fflate';
import type { Site } from '@/domain/prayer/calculator';
import type { CalculationSettings } from '@/domain/prayer/conventions';
import { PRAYERS } from '@/domain/prayer/prayers';
import { createTimetable, type Timetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { type CivilDate, daysFrom } from '@/domain/time/civilDate';
import type { Instant } from '@/domain/time/instant';
import { clockFace } from '@/domain/time/timeOfDay';
import { wallTimeAt, type Zone } from '@/domain/time/zone';

export function formatClockTime(at: Instant, zone: Zone): string {
  return clockFace(wallTimeAt(at, zone), true).digits;
}

/** Returns `date` followed by its six times as HH:mm. */
export function formatRow(timetable: Timetable, date: CivilDate): string[] {
  const day = timetable.day(date);
  return [date, ...PRAYERS.map((prayer) => formatClockTime(day[prayer].at, timetable.zone))];
}

/** Calculates the rows of a timetable, for tests and benchmarks. */
export function buildRows(
  site: Site,
  firstDate: CivilDate,
  dayCount: number,
  settings: Partial<CalculationSettings> = {},
): string[][] {
  const timetable = createTimetable(site, { ...DEFAULT_SETTINGS, method: 'ISNA', ...settings });
  return daysFrom(firstDate, dayCount).map((date) => formatRow(timetable, date));
}

export function formatSheetXml(rows: readonly (readonly string[])[]): string {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((text, columnIndex) => {
      const address = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      return `<c r="${address}" t="str"><v>${text}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return rowElements.join('');
}

/** Zips an XLSX file from each sheet's `<row>` elements. Style 1 is a date, and style 2 a time. */
export function buildWorkbook(rowsXmlByName: Record<string, string>): Uint8Array {
  const sheets = Object.entries(rowsXmlByName);
  const sheetType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const names = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${sheetType}" Target="worksheets/${index}.xml"/>`,
  );
  const styles = [0, 14, 20].map((formatId) => `<xf numFmtId="${formatId}"/>`);
  const parts: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(`<workbook><sheets>${names.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}</Relationships>`,
    ),
    'xl/styles.xml': strToU8(`<styleSheet><cellXfs>${styles.join('')}</cellXfs></styleSheet>`),
  };
  sheets.forEach(([, rowsXml], index) => {
    parts[`xl/worksheets/${index}.xml`] = strToU8(
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    );
  });
  return zipSync(parts);
}
