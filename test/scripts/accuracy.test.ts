import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listCities } from '@/domain/places/cities';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { DAY, MINUTE } from '@/domain/time/instant';
import { readPublishedTimetables } from '@/scripts/accuracy/publishedTimetable';
import { createAccuracyReport } from '@/scripts/accuracy/report';
import { measureErrors, scoreErrors } from '@/scripts/accuracy/score';
import { measureSpike, sweepGrazingDays } from '@/scripts/accuracy/spikes';
import { loadGazetteer } from '@/services/location/gazetteer';

const MAKKAH_TIMETABLE = {
  authority: 'Umm al-Qura',
  city: 'Makkah',
  lat: 21.4267,
  lng: 39.8317,
  timezone: 'Asia/Riyadh',
  days: [['2026-06-16', '04:11', '05:38', '12:22', '15:42', '19:05', '20:35']],
};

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
  expect(scoreErrors(errors)).toMatchObject({ withinTolerance: 0.75, earlyMaghrib: 0.5 });
});

test('only a Fajr over two minutes after the published one is late', () => {
  const errors = [-5, 0, 2, 3].map((minutes) => ({ prayer: 'fajr', errorMs: minutes * MINUTE }));
  expect(scoreErrors(errors).lateFajr).toBe(0.25);
});

describe('the report', () => {
  const dhuhrOnly = {
    ...MAKKAH_TIMETABLE,
    authority: 'Dhuhr only',
    days: [['2026-06-16', null, null, '13:00', null, null, null]],
  };

  test('prints a dash for an unpublished prayer', async () => {
    expect(await createAccuracyReport([dhuhrOnly])).toMatch(
      /Mean of 1 publishers +38 min +0.00% +- +- /,
    );
  });

  test('gives each publisher equal weight in the mean', async () => {
    expect(await createAccuracyReport([MAKKAH_TIMETABLE, dhuhrOnly])).toMatch(
      /Mean of 2 publishers +38 min +50.00% +0.00% +0.00% /,
    );
  });

  test('lists the publishers under 95%', async () => {
    expect(await createAccuracyReport([MAKKAH_TIMETABLE, dhuhrOnly])).toMatch(
      /Under 95%: Dhuhr only 0.00%$/,
    );
  });
});

describe('the input directory', () => {
  const inputDirectory = mkdtempSync(join(tmpdir(), 'accuracy-'));
  afterAll(() => rmSync(inputDirectory, { recursive: true }));

  test.each(['2026-02-31', '2026-13-01'])('is refused for the date %s', (date) => {
    const days = [[date, '04:11', null, null, null, null, null]];
    writeFileSync(
      join(inputDirectory, 'makkah.json'),
      JSON.stringify({ ...MAKKAH_TIMETABLE, days }),
    );
    expect(() => readPublishedTimetables(inputDirectory)).toThrow(
      /makkah.json[^]*date[^]*days.0.0/,
    );
  });
});

test.each(['index', 'sweep'])('scripts/accuracy/%s.ts answers --help', (scriptName) => {
  const args = ['--import', 'tsx', `scripts/accuracy/${scriptName}.ts`, '--help'];
  expect(execFileSync(process.execPath, args, { encoding: 'utf8' })).toMatch(
    /^Usage: npm run accuracy/,
  );
});

test.each([
  [[0, 10, 20], 0],
  [[0, 30, 20], 10],
  [[0, -8, 20], 8],
])('clock times of %j minutes are a spike of %d', (minutes, expected) => {
  const instants = minutes.map((minute, dayIndex) => dayIndex * DAY + minute * MINUTE);
  expect(measureSpike(...instants)).toBe(expected);
});

test.each(['Automatic', 'MWL'])(
  '300 northern towns have no spike with the %s method',
  async (method) => {
    const towns = listCities(await loadGazetteer())
      .filter(({ lat }) => lat > 49)
      .slice(0, 300);
    const results = towns.map((town) =>
      sweepGrazingDays(town, { ...DEFAULT_SETTINGS, method }, 2027),
    );
    expect(results.reduce((sum, { dayCount }) => sum + dayCount, 0)).toBeGreaterThan(5000);
    expect(
      results.flatMap(({ spikes }) => spikes).filter(({ isChangeover }) => !isChangeover),
    ).toEqual([]);
  },
);
