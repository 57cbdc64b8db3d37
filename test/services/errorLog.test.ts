import { appendError } from '@/services/errorLog';
import { createTestCore } from '@/test/support/services';
import { createLoadedStore } from '@/test/support/store';

async function logMessages(messages) {
  const { store } = await createLoadedStore();
  for (const message of messages) await appendError(store, 0, 'test', new Error(message));
  return store.get('errorLog').map(({ message }) => message);
}

test('keeps the last 20 errors', async () => {
  const messages = Array.from({ length: 25 }, (_, index) => `Error ${index}`);
  expect(await logMessages(messages)).toEqual(messages.slice(5));
});

test('keeps one entry for a repeated error', async () => {
  expect(await logMessages(['A', 'B', 'A'])).toEqual(['B', 'A']);
});

test('removes coordinates from a message', async () => {
  expect(await logMessages(['Bad fix 51.5074,-0.1278'])).toEqual(['Bad fix #,#']);
});

test('logging a storage failure does not retry without end', async () => {
  jest.useFakeTimers();
  const { storage, store } = createTestCore();
  storage.multiSet.mockRejectedValue(new Error('Disk full'));
  await store.load(['lastTap']);
  await store.set({ lastTap: 'a' });
  await jest.runAllTimersAsync();
  expect(store.get('errorLog')).toMatchObject([
    { operation: 'storage.write', message: 'Disk full' },
  ]);
});
