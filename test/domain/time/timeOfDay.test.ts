import { clockFace } from '@/domain/time/timeOfDay';

test.each([
  [0, { digits: '12:05', period: 'am' }],
  [12, { digits: '12:05', period: 'pm' }],
  [17, { digits: '5:05', period: 'pm' }],
])('hour %d on a 12-hour clock is %j', (hour, expected) => {
  expect(clockFace({ hour, minute: 5 }, false)).toEqual(expected);
});
