import { screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '@/services/alerts/keepInSync';
import { VOICES } from '@/services/audio/voices';
import { NEW_YORK } from '@/test/support/localities';
import { advanceTimers, pressControl, renderApp, toggleSwitch } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

async function openAlerts() {
  const services = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Alerts$/);
  return services;
}

async function listAthanSounds({ alerts }) {
  await advanceTimers(DEBOUNCE_MS);
  return alerts.pending().flatMap(({ sound }) => (sound.type === 'athan' ? sound : []));
}

test('a silent prayer is described as having no alert', async () => {
  await openAlerts();
  expect(screen.getByText('Silent · No alert')).toBeOnTheScreen();
});

test('one choice sets the voice of every athan', async () => {
  const services = await openAlerts();
  await pressControl(/Bright voice/, 'radio');
  const files = (await listAthanSounds(services)).map(({ file }) => file);
  expect(new Set(files)).toEqual(new Set([VOICES[1].file, VOICES[1].fajrFile]));
});

test('one choice shortens every athan', async () => {
  const services = await openAlerts();
  await pressControl('Short', 'radio');
  expect((await listAthanSounds(services)).filter(({ isShort }) => isShort)).toHaveLength(35);
});

test('Fajr’s Wake me switch schedules repeats', async () => {
  const { alerts } = await renderApp();
  await pressControl(/^Fajr at/);
  await toggleSwitch('Wake me');
  await advanceTimers(DEBOUNCE_MS);
  expect(alerts.pending().filter(({ kind }) => kind === 'repeat')).toHaveLength(21);
});

describe('a mute until Fajr at 06:05', () => {
  beforeEach(async () => {
    await renderApp(createFakeServices({ now: '2027-01-10T06:05-05:00', place: NEW_YORK }));
    await pressControl('Mute alerts');
    await pressControl('Until Fajr');
  });

  test.each([
    ['Home', 'tab'],
    ['Settings', 'tab'],
    ['Ramadan', 'tab'],
    [/^Asr at/, 'button'],
  ])('is shown with its day on %s', async (name, role) => {
    await pressControl(name, role);
    expect(screen.getByText('Muted until 05:58 tomorrow')).toBeOnTheScreen();
  });
});
