import { parseArgs } from 'node:util';
import { type City, listCities } from '@/domain/places/cities';
import type { CalculationSettings } from '@/domain/prayer/conventions';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { loadGazetteer } from '@/services/location/gazetteer';
import { command } from '../command';
import { MAX_SPIKE_MINUTES, sweepGrazingDays } from './spikes';

const MIN_LATITUDE = 45;
const MIN_POPULATION = 5000;
const YEARS = { min: 1970, max: 2150 };

const SWEPT_SETTINGS: Record<string, Partial<CalculationSettings>> = {
  Defaults: {},
  MWL: { method: 'MWL' },
  'MWL, MiddleOfNight, Hanafi': {
    method: 'MWL',
    highLatRule: 'MiddleOfNight',
    asrSchool: 'Hanafi',
  },
};

const HELP = `Usage: npm run accuracy:sweep -- [YEAR...]

Calculates every town of ${MIN_POPULATION} people or more beyond latitude ${MIN_LATITUDE}, on the days when the sun
grazes a twilight angle or the horizon. Prints each spike: a time that is over ${MAX_SPIKE_MINUTES} minutes earlier, or
later, than on both adjacent days. Exits 1 if there is one. A spike beside the first or last day of a
polar period or of Tatarstan's summer rule is counted as a changeover. YEAR defaults to this year.`;

function parseYear(text: string): number {
  const year = Number(text);
  if (Number.isInteger(year) && year >= YEARS.min && year <= YEARS.max) return year;
  throw new Error(`Invalid YEAR "${text}": expected ${YEARS.min} to ${YEARS.max}.`);
}

function sweepTowns(
  towns: readonly City[],
  settings: CalculationSettings,
  years: number[],
): string {
  const totals = { days: 0, spikes: 0, changeovers: 0 };
  for (const town of towns) {
    for (const year of years) {
      const { dayCount, spikes } = sweepGrazingDays(town, settings, year);
      const faults = spikes.filter(({ isChangeover }) => !isChangeover);
      totals.days += dayCount;
      totals.spikes += faults.length;
      totals.changeovers += spikes.length - faults.length;
      for (const { date, prayer, minutes } of faults) {
        console.log(`${town.name} (${town.lat},${town.lng}) ${date} ${prayer}: ${minutes} min`);
        process.exitCode = 1;
      }
    }
  }
  return `${totals.days} days, ${totals.spikes} spikes, ${totals.changeovers} changeovers`;
}

void command(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  const years = positionals.length > 0 ? positionals.map(parseYear) : [new Date().getFullYear()];
  const towns = listCities(await loadGazetteer()).filter(
    ({ lat, population }) => Math.abs(lat) >= MIN_LATITUDE && population >= MIN_POPULATION,
  );
  console.log(`${towns.length} towns in ${years.join(', ')}`);
  for (const [label, overrides] of Object.entries(SWEPT_SETTINGS)) {
    console.log(`${label}: ${sweepTowns(towns, { ...DEFAULT_SETTINGS, ...overrides }, years)}`);
  }
});
