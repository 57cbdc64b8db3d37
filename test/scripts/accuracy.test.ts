import { MINUTE } from '@/domain/time/instant';
import { measureErrors, scoreErrors } from '@/scripts/accuracy/score';

test('unpublished times are skipped', () => {
  const published = {
    timezone: 'Asia/Riyadh',
    days: [['2027-01-07', '05:00', null, null, null, null, null]],
  };
  expect(measureErrors(published, () => Date.parse('2027-01-07T04:57+03:00'))).toEqual([
    { prayer: 'fajr', errorMs: -3 * MINUTE },
  ]);
});

test('a published time after midnight is compared on the next date', () => {
  const published = {
    timezone: 'UTC',
    days: [['2027-06-21', null, null, null, null, null, '00:30']],
  };
  expect(measureErrors(published, () => Date.parse('2027-06-22T00:31Z'))).toEqual([
    { prayer: 'isha', errorMs: MINUTE },
  ]);
});

test('scores the ratios of times within two minutes and of early Maghribs', () => {
  const errors = [-3, -1, 0, 2].map((minutes) => ({
    prayer: 'maghrib',
    errorMs: minutes * MINUTE,
  }));
  expect(scoreErrors(errors)).toEqual({ withinTolerance: 0.75, earlyMaghrib: 0.5 });
});
