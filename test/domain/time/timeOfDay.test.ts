import { addMinutes, clockFace, countdownDigits } from '@/domain/time/timeOfDay';

test.each([
  [0, { digits: '12:05', period: 'am' }],
  [12, { digits: '12:05', period: 'pm' }],
  [17, { digits: '5:05', period: 'pm' }],
])('hour %d on a 12-hour clock is %j', (hour, expected) => {
  expect(clockFace({ hour, minute: 5 }, false)).toEqual(expected);
});

test.each([
  [4_975_000, '1:22:55'],
  [2_802_000, '46:42'],
  [1, '00:01'],
  [-5000, '00:00'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(countdownDigits(remainingMs)).toBe(expected);
});

test('addMinutes wraps around midnight', () => {
  expect(addMinutes('00:00', -5)).toBe('23:55');
});
