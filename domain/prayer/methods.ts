import type { Method } from './method';
import type { Site } from './site';

interface PublishedMethod extends Method {
  /** Fields that differ from a latitude northwards. */
  northern?: Partial<Method> & { fromLatitude: number };
  /** Fields that differ from an elevation in metres upwards. */
  highland?: Partial<Method> & { fromElevation: number };
}

/** The summer rules are published for Europe between these latitudes, and apply only there. */
const SUMMER_RULE_LATITUDES = { min: 44.5, max: 72 };

function createAngles(fajr: number, isha: number): Pick<Method, 'fajr' | 'isha'> {
  return { fajr: { angle: fajr }, isha: { angle: isha } };
}

/** The margins are fitted to each publisher's timetables: see docs/prayer-times.md. */
const PUBLISHED = {
  UmmAlQura: {
    fajr: { angle: 18.5 },
    isha: { minutes: 90, inRamadan: 120 },
    margins: [0, -1, 0, 0, 0, 0],
    roundsUp: true,
  },
  MWL: { ...createAngles(18, 17), margins: [0, 0, 1, 0, 0, 0] },
  ISNA: { ...createAngles(15, 15), margins: [0, 0, 1, 0, 0, 0] },
  Egypt: createAngles(19.5, 17.5),
  Karachi: createAngles(18, 18),
  Dubai: { ...createAngles(18.2, 18.2), margins: [0, -4, 2, 1, 3, 0], roundsUp: true },
  Kuwait: createAngles(18, 17.5),
  Qatar: {
    fajr: { angle: 18 },
    isha: { minutes: 90 },
    margins: [-1, 0, 0, -1, 2, 2],
    roundsUp: true,
  },
  Tehran: { ...createAngles(17.7, 14), maghribAngle: 4.5 },
  Singapore: { ...createAngles(20, 18), margins: [0, 0, 1, 0, 0, 0], roundsUp: true },
  Moonsighting: {
    fajr: { seasonalAngle: 18 },
    isha: { seasonalAngle: 18 },
    margins: [0, 0, 5, 0, 3, 0],
  },
  Turkey: {
    ...createAngles(18, 17),
    margins: [0, -7, 5, 4, 7, 0],
    fixedSun: true,
    northern: {
      fromLatitude: 44.5,
      isha: { angle: 16 },
      halfDayMinutes: { min: 150, max: 570 },
      summerRule: 'diyanet',
    },
  },
  Indonesia: {
    ...createAngles(20, 18),
    margins: [2, -4, 3, 2, 3, 2],
    roundsUp: true,
    highland: { fromElevation: 520, margins: [2, -8, 3, 2, 7, 2] },
  },
  Malaysia: { ...createAngles(18, 18), margins: [1, -2, 2, 1, 1, 1], roundsUp: true },
  Morocco: { ...createAngles(19, 17), margins: [0, -3, 5, 0, 4, 0], horizonDip: 0.02 },
  Algeria: { ...createAngles(18, 17), margins: [0, 0, 0, 0, 3, 0], roundsUp: true },
  Tunisia: {
    ...createAngles(18, 18),
    margins: [0, 0, 7, 0, 2, 0],
    horizonDip: 0.032,
    twilightDip: 0.032,
  },
  Libya: { ...createAngles(18.5, 18), margins: [0, -1, 3, -1, 3, 1], roundsUp: true },
  Jordan: { ...createAngles(18, 18), margins: [0, -2, 0, 1, 2, 0], horizonDip: 0.037 },
  Palestine: { ...createAngles(18, 18), margins: [-1, -3, 0, 0, 6, 0] },
  Lebanon: { ...createAngles(19.5, 17.5), margins: [-1, 0, 0, 0, 5, 0], fixedSun: true },
  Syria: { ...createAngles(18, 17), margins: [0, 0, 0, 0, 2, 0] },
  Iraq: { ...createAngles(18, 17), margins: [0, -1, 5, 3, 3, 0] },
  Bahrain: { ...createAngles(18, 18), margins: [-1, -1, 1, 0, 0, -1] },
  Oman: { ...createAngles(18, 18), margins: [0, 0, 5, 5, 5, 0], roundsUp: true },
  Pakistan: { ...createAngles(18, 18), margins: [-1, -1, 0, 1, 3, 0] },
  Islamabad: { ...createAngles(18, 18), margins: [-1, -1, 0, 1, 6, 0] },
  Kashmir: { ...createAngles(18, 18), margins: [0, 0, 0, 1, 3, 0], fixedSun: true },
  Bangladesh: { ...createAngles(18, 18), margins: [1, -1, 3, -1, 3, 1], roundsUp: true },
  SriLanka: { ...createAngles(20, 18), margins: [0, 0, 1, 1, 1, 0], roundsUp: true },
  Maldives: { ...createAngles(19, 19), margins: [0, -2, 4, 1, 2, 0] },
  Thailand: { ...createAngles(20, 18), margins: [1, 1, 1, 1, 1, 1] },
  Uzbekistan: { ...createAngles(15.5, 15.5), margins: [0, 0, 0, 0, 4, 0] },
  Kazakhstan: {
    ...createAngles(15, 15),
    margins: [0, -3, 3, 3, 3, 0],
    northern: { fromLatitude: 48, margins: [0, -5, 5, 5, 5, 0] },
  },
  Kyrgyzstan: { ...createAngles(18, 16), margins: [-1, -1, 0, 1, 6, -1], roundsUp: true },
  Azerbaijan: { ...createAngles(16, 15), maghribAngle: 3.5 },
  Moscow: { ...createAngles(18, 15), margins: [0, -5, 5, 0, 5, 0], summerRule: 'moscow' },
  Tatarstan: {
    ...createAngles(18, 15),
    margins: [-1, 0, 0, 0, 0, 0],
    roundsUp: true,
    summerRule: 'tatar',
  },
  Bosnia: { ...createAngles(18, 16), margins: [0, -6, 1, 0, 6, 0], fixedSun: true },
  Kosovo: { ...createAngles(19, 17), margins: [0, -7, 3, 5, 7, 9] },
  London: {
    // From Hizbul Ulama's observations at Blackburn.
    fajr: {
      minutesByHalfMonth: [
        100, 100, 100, 100, 100, 100, 95, 95, 100, 108, 117, 125, 119, 113, 105, 99, 95, 94, 90, 95,
        100, 105, 105, 105,
      ],
    },
    isha: {
      minutesByHalfMonth: [
        100, 101, 99, 92, 89, 84, 80, 78, 74, 74, 79, 84, 76, 70, 66, 70, 74, 78, 81, 86, 91, 97,
        100, 100,
      ],
    },
    margins: [0, -3, 5, 0, 3, 0],
  },
  France: { ...createAngles(18, 17), margins: [0, 0, 5, 0, 3, 0] },
  France12: { ...createAngles(12, 12), margins: [-4, 0, 5, 0, 3, 5], summerRule: 'french' },
  ParisMosque: { fajr: { seasonalAngle: 18 }, isha: { minutes: 90 }, margins: [0, 0, 5, 0, 3, 0] },
  Belgium: { ...createAngles(18, 18), margins: [0, -2, 0, 0, 2, 0], summerRule: 'belgian' },
  Netherlands: { ...createAngles(18, 17), margins: [0, -2, 0, 0, 2, 0], summerRule: 'dutch' },
  Norway: {
    ...createAngles(16, 15),
    margins: [0, -2, 4, 0, 5, 0],
    summerDhuhr: { from: '03-21', to: '09-20', minutes: 5 },
    summerRule: 'norwegian',
  },
  SouthernAfrica: { ...createAngles(18, 18), margins: [0, 0, 5, 0, 3, 0] },
} as const satisfies Record<string, PublishedMethod>;

export type MethodId = keyof typeof PUBLISHED | 'Custom';
export const METHOD_IDS = [...Object.keys(PUBLISHED), 'Custom'] as readonly MethodId[];

export interface CustomAngles {
  customFajrAngle: number;
  customIshaAngle: number;
}

export const CUSTOM_ANGLE = { min: 10, max: 22, step: 0.5 } as const;

/** The method `id` as it applies at the latitude and elevation of `site`. */
export function getPublishedMethod(id: keyof typeof PUBLISHED, { lat, elevation }: Site): Method {
  const { northern, highland, ...method }: PublishedMethod = PUBLISHED[id];
  if (northern && lat >= northern.fromLatitude) Object.assign(method, northern);
  if (highland && elevation >= highland.fromElevation) Object.assign(method, highland);
  if (lat < SUMMER_RULE_LATITUDES.min || lat > SUMMER_RULE_LATITUDES.max) delete method.summerRule;
  return method;
}

export function getMethod(id: MethodId, site: Site, custom: CustomAngles): Method {
  if (id !== 'Custom') return getPublishedMethod(id, site);
  return { ...PUBLISHED.MWL, ...createAngles(custom.customFajrAngle, custom.customIshaAngle) };
}
