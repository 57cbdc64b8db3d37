import { plainText } from '../../text/typed';
import { parseClockTime } from '../clockTime';

const NON_ASCII = /[^ -~]/;
const DITTO_MARK = /^(?:["“”„〃″]+|['’′,]{2}|\/\/|-?do-?|ditto)$/i;
const MISSING_TIME_MARK = /^[-*:]+$/;

/** Applies `plainText`, which is too slow to run on thousands of cells that are already ASCII. */
export function normalizeCell(cell: string): string {
  return NON_ASCII.test(cell) ? plainText(cell).replace(/\s/g, ' ') : cell.trim();
}

export function isDittoMark(cell: string): boolean {
  return DITTO_MARK.test(cell);
}

/**
 * Splits a line that has no delimiter. Words vary in number from line to line, so they all go to
 * the first cell, and each time gets a cell after it.
 */
export function splitOnSpaces(line: string): string[] {
  const tokens = normalizeCell(line)
    .replace(/(\d) (?=(?:[ap]\.?m\.?|[صم])(?: |$))/gi, '$1')
    .split(/ +/);
  const words: string[] = [];
  const times: string[] = [];
  for (const token of tokens) {
    const isMark = isDittoMark(token) || MISSING_TIME_MARK.test(token);
    // 26.01 is no time, but must share a column with 25.01.
    const isTime = /^\d\d?\.\d\d$/.test(token) || parseClockTime(token) !== null;
    if (isTime || (isMark && times.length > 0)) times.push(token);
    else words.push(token);
  }
  return [words.join(' '), ...times];
}
