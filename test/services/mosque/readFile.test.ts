import { strToU8, unzip } from 'fflate';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '@/domain/mosque/import/sheet';
import { buildWorkbook, formatSheetXml } from '@/scripts/mosque/sampleTables';
import { readFile } from '@/services/mosque/readFile';

async function readRows(bytes) {
  return (await readFile(bytes))[0].rows;
}

describe('a text file', () => {
  const ROW = ['1', '6:15', '8:00', '12:10'];

  test.each([
    ['a byte order mark', strToU8(`\uFEFF${ROW.join()}`)],
    ['quoted cells', strToU8(`"${ROW.join('","')}"`)],
    ['tabs and CRLF', strToU8(`${ROW.join('\t')}\r\n`)],
    ['spaces', strToU8(ROW.join('   '))],
    ['UTF-16', Buffer.from(ROW.join('\t'), 'utf16le')],
  ])('with %s is split into cells', async (_, bytes) => {
    expect(await readRows(bytes)).toEqual([ROW]);
  });

  test('with semicolons keeps its decimal commas', async () => {
    expect(await readRows(strToU8('1;6,15;8,00;12,10'))).toEqual([['1', '6,15', '8,00', '12,10']]);
  });

  test('with unescaped ditto marks keeps its columns', async () => {
    expect(await readRows(strToU8('2\t"\t"\t12:10'))).toEqual([['2', '〃', '〃', '12:10']]);
  });
});

describe('a workbook', () => {
  test('gives dates, times and day fractions as text', async () => {
    const cells =
      '<c r="A1" s="1"><v>46388</v></c><c r="B1" s="2"><v>0.260416666</v></c><c r="C1"><v>0.75</v></c><c r="D1"><v>8.2</v></c>';
    expect(await readRows(buildWorkbook({ Times: `<row r="1">${cells}</row>` }))).toEqual([
      ['2027-01-01', '06:15', '18:00', '8.2'],
    ]);
  });

  describe('with a sheet over 512 KB', () => {
    const bytes = buildWorkbook({
      Times: formatSheetXml(Array(2000).fill(Array(10).fill('6:15'))),
    });

    test('cannot be unzipped asynchronously, because there is no Worker', async () => {
      const error = await new Promise((resolve) => unzip(bytes, resolve)).catch((cause) => cause);
      expect(String(error)).toMatch(/Worker|Blob|URL/i);
    });

    test('is read all the same', async () => {
      expect(await readRows(bytes)).toHaveLength(2000);
    });
  });

  test('is refused by its declared size, before anything is inflated', async () => {
    const bytes = Buffer.from(buildWorkbook({ Times: ' '.repeat(MAX_UNPACKED_BYTES) }));
    // Inflating would fail on the damaged data.
    bytes.fill(0xff, 2000, 3000);
    expect((await readFile(bytes)).reason).toBe('tooLarge');
  });

  test.each(['A1048576', 'XFD1'])('with a value at %s is refused', async (address) => {
    const bytes = buildWorkbook({ Times: `<row><c r="${address}"><v>1</v></c></row>` });
    expect((await readFile(bytes)).reason).toBe('tooManyRows');
  });

  test('that is cut short rejects', async () => {
    await expect(readFile(buildWorkbook({ Times: '' }).slice(0, 200))).rejects.toThrow();
  });
});

test.each([
  ['a PDF', strToU8('%PDF-1.7'), 'document'],
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'document'],
  ['a HEIC picture', strToU8('\0\0\0\x18ftypheic'), 'document'],
  ['an Excel 97 workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'unreadable'],
  ['a file over 2 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'],
  ['a file of 100,000 lines', strToU8('1,2\n'.repeat(100_000)), 'tooManyRows'],
])('%s is refused', async (_, bytes, reason) => {
  expect(await readFile(bytes)).toEqual({ status: 'refused', reason });
});
