import { screen } from '@testing-library/react-native';
import { renderApp } from '@/test/support/renderApp';
import { createFakeServices } from '@/test/support/services';

const MIDDLE_OF_NIGHT = { method: 'MWL', highLatRule: 'MiddleOfNight' };

test.each([
  ['fajr', /Now, Ends at 08:02/, { now: '2027-01-07T07:00Z' }],
  ['asr', /Now/, { now: '2027-01-07T15:00Z' }],
  ['dhuhr', /Jumu’ah/, { now: '2027-01-08T10:00Z' }],
  ['maghrib', /Iftar/, { now: '2027-02-10T10:00Z' }],
  ['fajr', /Tomorrow/, { now: '2027-01-07T22:00Z' }],
  ['isha', /Adjusted \+5 min/, { adjustments: { isha: 5 } }],
  ['isha', /After midnight/, { now: '2027-06-22T12:00Z', settings: MIDDLE_OF_NIGHT }],
])('the %s row says %s with %j', async (prayer, expected, options) => {
  await renderApp(createFakeServices(options));
  expect(screen.getByTestId(`prayer-row-${prayer}`)).toHaveAccessibleName(expected);
});

test('no prayer is current between sunrise and Dhuhr', async () => {
  await renderApp();
  expect(screen.queryByRole('button', { name: /, Now/ })).toBeNull();
});
