import {
  createRefusal,
  MAX_FILE_BYTES,
  type Refusal,
  type Sheet,
} from '@/domain/mosque/import/sheet';

/** The leading bytes of PDF, PNG, JPEG, GIF, WebP, TIFF and HEIC files. */
const DOCUMENT_SIGNATURE = /^(?:%PDF|\x89PNG|\xFF\xD8\xFF|GIF8|RIFF|II\*\0|MM\0\*|[^]{4}ftyp)/;
/** An Excel 97 workbook, or an XLSX file with a password. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const ZIP_SIGNATURE = 'PK\x03\x04';

export async function readPastedText(text: string): Promise<Sheet[] | Refusal> {
  return (await import('./readText')).readText(text);
}

/** Reads a file into cells, loading only the library that its type needs. Rejects if it is damaged. */
export async function readFile(bytes: Uint8Array): Promise<Sheet[] | Refusal> {
  if (bytes.length > MAX_FILE_BYTES) return createRefusal('tooLarge');
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  if (DOCUMENT_SIGNATURE.test(signature)) return createRefusal('document');
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) return createRefusal('unreadable');
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return (await import('./readWorkbook')).readWorkbook(bytes);
  }
  return readPastedText(new TextDecoder().decode(bytes));
}
