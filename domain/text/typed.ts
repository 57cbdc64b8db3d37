import type { Range } from '../range';

export const MAX_FIELD_LENGTH = 100;

const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const INVISIBLE = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Typed or pasted text with ASCII digits, dashes and separators, and no direction marks. */
export function plainText(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .trim();
}

export function parseWholeNumber(typed: string, { min, max }: Range): number | null {
  if (typed.length > MAX_FIELD_LENGTH) return null;
  const value = Number(/^\+?(\d+)(?:[.,]0{0,2})?$/.exec(plainText(typed))?.[1]);
  return value >= min && value <= max ? value : null;
}
