// storageFormatV1.json is data as release 1.0.0 stores it. Never edit it: add a migration instead.
import { recordSchemas } from '@/services/store/records';
import { createRecordStore } from '@/services/store/recordStore';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import fixture from './storageFormatV1.json';

const DEVICE_DEFAULTS = { language: 'en', clock24: true, zone: 'UTC' };
const recordNames = Object.keys(fixture).map((key) => key.replace('mizwala.', ''));

test('the fixture covers every record type', () => {
  expect(recordNames).toEqual(Object.keys(recordSchemas(DEVICE_DEFAULTS)));
});

test.each(recordNames)('%s in format version 1 loads unchanged', async (name) => {
  const key = `mizwala.${name}`;
  const store = createRecordStore(
    createMemoryStorage([[key, JSON.stringify(fixture[key])]]),
    DEVICE_DEFAULTS,
  );
  await store.load([name]);
  expect(store.get(name)).toEqual(fixture[key].data);
});
