/** Minutes added to Fajr, sunrise, Dhuhr, Asr, Maghrib and Isha. */
type Margins = readonly [number, number, number, number, number, number];

export interface Method {
  fajrAngle: number;
  /** Degrees below the horizon, or minutes after sunset. */
  isha: { angle: number } | { minutes: number; inRamadan?: number };
  maghribAngle?: number;
  margins?: Margins;
  roundsUp?: boolean;
  /** Twilight follows the Moonsighting Committee's seasonal curves and its own rule above 55°. */
  seasonal?: boolean;
}

/** The national margins are fitted to each publisher's timetables: see docs/prayer-times.md. */
const PUBLISHED = {
  UmmAlQura: {
    fajrAngle: 18.5,
    isha: { minutes: 90, inRamadan: 120 },
    margins: [0, -1, 0, 0, 0, 0],
    roundsUp: true,
  },
  MWL: { fajrAngle: 18, isha: { angle: 17 }, margins: [0, 0, 1, 0, 0, 0] },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, margins: [0, 0, 1, 0, 0, 0] },
  Egypt: { fajrAngle: 19.5, isha: { angle: 17.5 } },
  Karachi: { fajrAngle: 18, isha: { angle: 18 } },
  Dubai: { fajrAngle: 18.2, isha: { angle: 18.2 }, margins: [0, -4, 2, 1, 3, 0], roundsUp: true },
  Kuwait: { fajrAngle: 18, isha: { angle: 17.5 } },
  Qatar: { fajrAngle: 18, isha: { minutes: 90 }, margins: [-1, 0, 0, -1, 2, 2], roundsUp: true },
  Tehran: { fajrAngle: 17.7, isha: { angle: 14 }, maghribAngle: 4.5 },
  Singapore: { fajrAngle: 20, isha: { angle: 18 }, margins: [0, 0, 1, 0, 0, 0], roundsUp: true },
  Moonsighting: { fajrAngle: 18, isha: { angle: 18 }, margins: [0, 0, 5, 0, 3, 0], seasonal: true },
  Turkey: { fajrAngle: 18, isha: { angle: 17 }, margins: [0, -7, 5, 4, 7, 0] },
  Indonesia: { fajrAngle: 20, isha: { angle: 18 }, margins: [2, -4, 3, 2, 3, 2], roundsUp: true },
  Malaysia: { fajrAngle: 18, isha: { angle: 18 }, margins: [1, -2, 2, 1, 1, 1], roundsUp: true },
  Morocco: { fajrAngle: 19, isha: { angle: 17 }, margins: [0, -4, 5, 0, 5, 0] },
  Algeria: { fajrAngle: 18, isha: { angle: 17 }, margins: [0, 0, 0, 0, 3, 0], roundsUp: true },
  Tunisia: { fajrAngle: 18, isha: { angle: 18 }, margins: [-1, -1, 7, -1, 2, 0], roundsUp: true },
  Jordan: { fajrAngle: 18, isha: { angle: 18 }, margins: [0, -6, 0, 1, 6, 1] },
  Oman: { fajrAngle: 18, isha: { angle: 18 }, margins: [0, 0, 5, 5, 5, 0], roundsUp: true },
  Bangladesh: { fajrAngle: 18, isha: { angle: 18 }, margins: [1, -1, 3, 7, 3, 1], roundsUp: true },
} as const satisfies Record<string, Method>;

export type MethodId = keyof typeof PUBLISHED | 'Custom';
export const METHOD_IDS = [...Object.keys(PUBLISHED), 'Custom'] as readonly MethodId[];

export interface CustomAngles {
  customFajrAngle: number;
  customIshaAngle: number;
}

export const CUSTOM_ANGLE = { min: 10, max: 22, step: 0.5 } as const;

export function methodOf(id: MethodId, custom: CustomAngles): Method {
  return id === 'Custom'
    ? {
        ...PUBLISHED.MWL,
        fajrAngle: custom.customFajrAngle,
        isha: { angle: custom.customIshaAngle },
      }
    : PUBLISHED[id];
}
