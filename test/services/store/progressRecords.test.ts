import { markKhatmaDay } from '@/services/actions/khatma';
import { buildKhatma, listIndexes } from '@/test/domain/khatma/buildKhatma';
import { buildStorageEntries } from '@/test/support/records';
import { createLoadedStore } from '@/test/support/store';
import fixture from './storageFormatV1.json';

test.each(['dhikrProgress', 'khatmaPlans', 'khatmaLogs'])(
  'format 1 of %s loads intact',
  async (name) => {
    const key = `mizwala.${name}`;
    const { store } = await createLoadedStore({ [key]: JSON.stringify(fixture[key]) });
    expect(store.get(name)).toMatchObject(fixture[key].data);
    expect(store.getStorageError()).toBeNull();
  },
);

test('marking continues from the logs if completedUnits is invalid', async () => {
  const { khatmaPlans, khatmaLogs } = buildKhatma({}, listIndexes(18));
  const entries = buildStorageEntries({
    khatmaPlans: [{ ...khatmaPlans[0], completedUnits: 'invalid' }],
    khatmaLogs,
  });
  const { store } = await createLoadedStore(Object.fromEntries(entries));
  await markKhatmaDay(store, '2027-01-19');
  expect(store.get('khatmaLogs').at(-1)).toMatchObject({ fromUnit: 365, toUnit: 384 });
});

test.each([null, { date: 'invalid' }, { toUnit: 605 }, { planId: '1' }])(
  'a log with %j is dropped and reported',
  async (fields) => {
    const [firstLog, secondLog] = buildKhatma({}, [0, 1]).khatmaLogs;
    const khatmaLogs = [fields && { ...firstLog, ...fields }, secondLog];
    const { store } = await createLoadedStore(
      Object.fromEntries(buildStorageEntries({ khatmaLogs })),
    );
    expect(store.get('khatmaLogs')).toEqual([secondLog]);
    expect(store.getStorageError()).toBe('damaged');
  },
);
