import { SUHOOR_CHIME, VOICES } from '@/services/audio/voices';
import { createSyncedCore, DHUHR } from '@/test/support/services';

const RAMADAN_OPTIONS = {
  now: '2027-02-10T00:00Z',
  ramadanAlarm: { suhoorEnabled: true, iftarEnabled: true },
};

async function getScheduledAlert(id, options = {}) {
  const { alerts } = await createSyncedCore(options);
  return alerts.queue.get(id);
}

test('a prayer alert names the prayer, its time and the city', async () => {
  expect(await getScheduledAlert(DHUHR.id)).toMatchObject({
    title: 'It is time for Dhuhr',
    body: 'Dhuhr 12:12 · London',
  });
});

test('a pre-alert gives the prayer’s time, not its own', async () => {
  const alert = await getScheduledAlert('pre.dhuhr.2027-01-07', {
    prayerAlerts: { dhuhr: { preMinutes: 10 } },
  });
  expect(alert).toMatchObject({ title: 'Dhuhr in 10 minutes', body: 'Dhuhr 12:12 · London' });
});

test('a merged alert has both titles', async () => {
  const { title } = await getScheduledAlert('prayer.maghrib.2027-02-10', RAMADAN_OPTIONS);
  expect(title).toBe('It is time for Maghrib · Time for Iftar');
});

test('Fajr uses the voice’s Fajr variant', async () => {
  const { sound } = await getScheduledAlert('prayer.fajr.2027-01-08');
  expect(sound).toEqual({ type: 'athan', file: VOICES[0].fajrFile });
});

test('each voice has its own channel', async () => {
  const { channelId } = await getScheduledAlert(DHUHR.id, {
    prayerAlerts: { dhuhr: { voiceId: VOICES[1].id } },
  });
  expect(channelId).toBe(`notification.${VOICES[1].file}.v1`);
});

test('an unknown voiceId falls back to the first voice', async () => {
  const { sound } = await getScheduledAlert(DHUHR.id, {
    prayerAlerts: { dhuhr: { voiceId: 'removed' } },
  });
  expect(sound.file).toBe(VOICES[0].file);
});

test('Suhoor uses the alarm channel', async () => {
  const { channelId } = await getScheduledAlert('suhoor.fajr.2027-02-10', RAMADAN_OPTIONS);
  expect(channelId).toBe(`alarm.${SUHOOR_CHIME}.v1`);
});
