/** The cells of a text file, or of one sheet of a workbook. */
export interface Sheet {
  /** Empty for a text file. */
  name: string;
  rows: readonly (readonly string[])[];
}

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 2 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 20 * MEGABYTE;
export const MAX_ROW_COUNT = 2000;
/** Leaves room for headings and blank lines around MAX_ROW_COUNT rows of times. */
export const MAX_LINE_COUNT = 5000;
export const MAX_COLUMN_COUNT = 100;

export type RefusalReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'document'
  | 'unreadable'
  | 'noTimes'
  | 'sideBySide'
  | 'repeatedDates'
  | 'otherPlace'
  | 'otherClock';

export interface Refusal {
  status: 'refused';
  reason: RefusalReason;
}

export function createRefusal(reason: RefusalReason): Refusal {
  return { status: 'refused', reason };
}
