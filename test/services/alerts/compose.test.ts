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

test('Suhoor without Wake me follows the ringer', async () => {
  const ramadanAlarm = { suhoorEnabled: true, suhoorWakeMe: false };
  const alert = await getScheduledAlert('suhoor.fajr.2027-02-10', {
    ...RAMADAN_OPTIONS,
    ramadanAlarm,
  });
  expect(alert).toMatchObject({ channelId: `notification.${SUHOOR_CHIME}.v1`, isWakeAlarm: false });
});

test('Fajr with Wake me plays its athan on an alarm channel', async () => {
  const alert = await getScheduledAlert('prayer.fajr.2027-01-08', {
    prayerAlerts: { fajr: { wakeMe: true } },
  });
  expect(alert).toMatchObject({ channelId: `alarm.${VOICES[0].fajrFile}.v1`, isWakeAlarm: true });
});

test('a short athan has its own channel', async () => {
  const { channelId } = await getScheduledAlert(DHUHR.id, {
    prayerAlerts: { dhuhr: { athanLength: 'short' } },
  });
  expect(channelId).toBe(`notification.${VOICES[0].file}_short.v1`);
});

test('every channel that an alert names is created', async () => {
  const prayerAlerts = { fajr: { wakeMe: true, athanLength: 'short' }, asr: { mode: 'notify' } };
  const { alerts, sync } = await createSyncedCore({ ...RAMADAN_OPTIONS, prayerAlerts });
  expect(new Set(sync.getResult().channels.map(({ id }) => id))).toEqual(
    new Set(alerts.pending().map(({ channelId }) => channelId)),
  );
});

test('a notification times out just before the next alert', async () => {
  const options = { prayerAlerts: { dhuhr: { preMinutes: 2 } } };
  expect((await getScheduledAlert('pre.dhuhr.2027-01-07', options)).timeoutMs).toBe(115_000);
});

test('a timeout never cuts a full athan short', async () => {
  const options = { settings: { morningReminder: '12:13' } };
  expect((await getScheduledAlert(DHUHR.id, options)).timeoutMs).toBe(300_000);
});
