import { act, screen } from '@testing-library/react-native';
import { DAY } from '@/domain/time/instant';
import { KARACHI } from '@/test/support/localities';
import { advanceTimers, pressControl, renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

async function openCalendar(records = {}) {
  const services = await renderApp(createFakeServices(records));
  await pressControl('Calendar', 'tab');
  return services;
}

async function resumeAfterDays({ clock, device }, dayCount) {
  act(() => device.setForeground(false));
  clock.advanceTo(clock.now() + dayCount * DAY);
  act(() => device.setForeground(true));
  await advanceTimers();
}

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

test.each([
  [/Thursday 7 January/, /^Today, Wednesday 20 January/],
  [/Friday 8 January/, /^Today, Wednesday 20 January/],
  [/Sunday 31 January/, /^Sunday 31 January/],
])('13 days after selecting %s, the selected day is %s', async (selected, expected) => {
  const services = await openCalendar();
  await pressControl(selected, 'radio');
  await resumeAfterDays(services, 13);
  expect(getSelectedDay()).toHaveAccessibleName(expected);
});

test('a past day can be selected', async () => {
  await openCalendar();
  await pressControl(/Saturday 2 January/, 'radio');
  expect(getSelectedDay()).toHaveAccessibleName(/^Saturday 2 January/);
});

test('returning to the current month selects today', async () => {
  await openCalendar();
  await pressControl('Next month');
  await pressControl('Previous month');
  expect(getSelectedDay()).toHaveAccessibleName(/^Today/);
});

test('a country’s Hijri date says that it is expected', async () => {
  await openCalendar({ place: KARACHI, now: '2027-02-09T10:00Z' });
  expect(await screen.findByText('1 Ramadan 1448 (Pakistan, expected)')).toBeOnTheScreen();
});
