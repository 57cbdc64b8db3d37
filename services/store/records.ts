import * as v from 'valibot';
import type { DhikrProgress } from '@/domain/adhkar/progress';
import { ALARM_KINDS, type ScheduledAlarm } from '@/domain/alerts/alarm';
import { type Mute, MUTE_SPANS } from '@/domain/alerts/mute';
import {
  ADJUST_MINUTES,
  DEFAULT_PRAYER_ALERTS,
  DEFAULT_RAMADAN_ALARM,
  modesFor,
  PRE_MINUTES,
  SUHOOR_MINUTES,
} from '@/domain/alerts/preferences';
import type { Wishes } from '@/domain/alerts/reasons';
import { HIJRI_OFFSET } from '@/domain/calendar/hijri';
import type { Khatma } from '@/domain/khatma/khatma';
import { KHATMA_STATUSES, KHATMA_UNITS, TARGET_DAYS, TOTAL_UNITS } from '@/domain/khatma/plan';
import { LANGUAGES } from '@/domain/language';
import { type Place, PLACE_SOURCES, type Position } from '@/domain/places/place';
import { usableZone } from '@/domain/places/zoneNames';
import { ASR_SCHOOLS, AUTOMATIC, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { CUSTOM_ANGLE, METHOD_IDS } from '@/domain/prayer/methods';
import { byPrayer } from '@/domain/prayer/prayers';
import { DEFAULT_SETTINGS, type Settings, THEMES } from '@/domain/settings';
import type { Zone } from '@/domain/time/zone';
import {
  civilDate,
  fields,
  list,
  numberIn,
  type Schema,
  timeOfDay,
  createIntegerSchema,
} from './lenient';

export interface Records extends Wishes, Khatma {
  places: Place[];
  mute: Mute | null;
  scheduledAlarms: ScheduledAlarm[];
  /** The last alert tap that was acted on, since Android can report it again. */
  lastTap: string | null;
  /** Where the user turned down an offer to change the Place. */
  declinedSpots: Position[];
  dhikrProgress: DhikrProgress[];
}

export type RecordName = keyof Records;

export interface PhoneDefaults extends Pick<Settings, 'language' | 'clock24'> {
  zone: Zone;
}

const position = { lat: numberIn({ min: -90, max: 90 }), lng: numberIn({ min: -180, max: 180 }) };
const units = createIntegerSchema({ min: 0, max: TOTAL_UNITS.page });

/** Each schema accepts anything, and gives a fresh install's record for `undefined`. */
export function recordSchemas({ zone, ...phone }: PhoneDefaults): {
  [Name in RecordName]: Schema<Records[Name]>;
} {
  return {
    settings: fields(
      { ...DEFAULT_SETTINGS, ...phone },
      {
        language: v.picklist(LANGUAGES),
        method: v.picklist([AUTOMATIC, ...METHOD_IDS]),
        asrSchool: v.picklist([AUTOMATIC, ...ASR_SCHOOLS]),
        highLatRule: v.picklist(HIGH_LAT_RULES),
        customFajrAngle: numberIn(CUSTOM_ANGLE),
        customIshaAngle: numberIn(CUSTOM_ANGLE),
        hijriOffset: createIntegerSchema(HIJRI_OFFSET),
        clock24: v.boolean(),
        theme: v.picklist(THEMES),
        morningReminder: v.nullable(timeOfDay),
        eveningReminder: v.nullable(timeOfDay),
        onboarded: v.boolean(),
      },
    ),
    places: list(
      v.object({
        ...position,
        id: v.fallback(v.number(), 1),
        name: v.fallback(v.string(), ''),
        localNames: v.fallback(v.record(v.picklist(LANGUAGES), v.string()), {}),
        timezone: v.fallback(v.pipe(v.string(), v.transform(usableZone), v.string()), zone),
        country: v.fallback(v.nullable(v.string()), null),
        source: v.fallback(v.picklist(PLACE_SOURCES), 'manual'),
        updatedAt: v.fallback(v.number(), 0),
        active: v.fallback(v.boolean(), true),
      }),
    ),
    prayerAlerts: fields(
      DEFAULT_PRAYER_ALERTS,
      byPrayer((prayer) =>
        fields(DEFAULT_PRAYER_ALERTS[prayer], {
          mode: v.picklist(modesFor(prayer)),
          voiceId: v.string(),
          preMinutes: createIntegerSchema(PRE_MINUTES),
          adjustMinutes: createIntegerSchema(ADJUST_MINUTES),
        }),
      ),
    ),
    ramadanAlarm: fields(DEFAULT_RAMADAN_ALARM, {
      suhoorEnabled: v.boolean(),
      suhoorMinutesBefore: createIntegerSchema(SUHOOR_MINUTES),
      iftarEnabled: v.boolean(),
    }),
    mute: v.fallback(
      v.nullable(
        v.object({
          from: createIntegerSchema({ min: 0, max: Date.UTC(2200) }),
          span: v.picklist(MUTE_SPANS),
        }),
      ),
      null,
    ),
    scheduledAlarms: list(
      v.object({
        id: v.string(),
        kind: v.picklist(ALARM_KINDS),
        fireAt: v.number(),
        osNotificationId: v.string(),
      }),
    ),
    lastTap: v.fallback(v.nullable(v.string()), null),
    declinedSpots: list(v.object(position)),
    dhikrProgress: list(
      v.object({
        dhikrId: v.string(),
        date: civilDate,
        count: createIntegerSchema({ min: 0, max: 100 }),
      }),
    ),
    khatmaPlans: list(
      v.pipe(
        v.object({
          id: v.number(),
          startDate: civilDate,
          targetDays: v.fallback(createIntegerSchema(TARGET_DAYS), TARGET_DAYS.usual),
          unit: v.fallback(v.picklist(KHATMA_UNITS), 'page'),
          completedUnits: v.fallback(units, 0),
          status: v.fallback(v.picklist(KHATMA_STATUSES), 'active'),
          createdAt: v.fallback(v.number(), 0),
        }),
        v.transform((plan) => ({ ...plan, totalUnits: TOTAL_UNITS[plan.unit] })),
      ),
    ),
    khatmaLogs: list(
      v.object({
        id: v.fallback(v.number(), 0),
        planId: v.number(),
        date: civilDate,
        fromUnit: units,
        toUnit: units,
      }),
    ),
  };
}
