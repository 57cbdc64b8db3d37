import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { expoFilePicker } from '@/services/files/expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const URI = 'file:///cache/DocumentPicker/1.csv';
const BYTES = Uint8Array.of(1, 2, 3);

function mockPickedFile() {
  const cachedCopy = { size: BYTES.length, bytes: jest.fn(async () => BYTES), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });
  File.mockImplementation(() => cachedCopy);
  return cachedCopy;
}

test('reads a cached copy, so that deleting it never touches the user’s file', async () => {
  const cachedCopy = mockPickedFile();
  expect(await expoFilePicker.pickFile(3)).toBe(BYTES);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
  expect(File).toHaveBeenCalledWith(URI);
  expect(cachedCopy.delete).toHaveBeenCalled();
});

test('a file over maxBytes is not read', async () => {
  const cachedCopy = mockPickedFile();
  expect(await expoFilePicker.pickFile(2)).toBe('tooLarge');
  expect(cachedCopy.bytes).not.toHaveBeenCalled();
});

test('the copy is deleted if reading fails', async () => {
  const cachedCopy = mockPickedFile();
  cachedCopy.bytes.mockRejectedValue(new Error('Read failed'));
  await expect(expoFilePicker.pickFile(3)).rejects.toThrow('Read failed');
  expect(cachedCopy.delete).toHaveBeenCalled();
});

test('closing the picker is reported as cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pickFile(3)).toBe('cancelled');
});
