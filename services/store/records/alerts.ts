import * as v from 'valibot';
import { ALARM_KINDS, type ScheduledAlarm } from '@/domain/alerts/alarm';
import type { Announcement } from '@/domain/alerts/history';
import { type Mute, MUTE_SPANS } from '@/domain/alerts/mute';
import {
  ATHAN_LENGTHS,
  DEFAULT_PRAYER_ALERTS,
  modesFor,
  type PrayerAlerts,
  PRE_MINUTES,
} from '@/domain/alerts/preferences';
import { byPrayer } from '@/domain/prayer/prayers';
import type { Instant } from '@/domain/time/instant';
import type { Zone } from '@/domain/time/zone';
import { isJsonObject } from '../json';
import { addFields, type RecordDefinitions } from '../recordDefinition';
import {
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  instantSchema,
} from '../schemas';

export interface StoredAlertRecords {
  prayerAlerts: PrayerAlerts;
  mute: Mute | null;
  /** The last known queue, used when the system cannot list it. */
  scheduledAlarms: ScheduledAlarm[];
  announcements: Announcement[];
  /** When the user last opened the app or answered an alarm. */
  awakeAt: Instant | null;
  /** The device zone for which the travel notice has been sent. */
  travelNoticeZone: Zone | null;
  /** The last alert tap that was acted on, since Android can report it again. */
  lastTap: string | null;
}

/** An unreadable mode becomes a notification, which neither misses a prayer nor plays an athan. */
const FALLBACK_PRAYER_ALERTS: PrayerAlerts = byPrayer((prayer) => ({
  ...DEFAULT_PRAYER_ALERTS[prayer],
  mode: prayer === 'sunrise' ? 'silent' : 'notify',
}));

function migratePrayerAlertsToV2(data: unknown): unknown {
  if (!isJsonObject(data)) return data;
  const entries = Object.entries(data).map(([key, value]) => [
    key,
    key in DEFAULT_PRAYER_ALERTS ? addFields(value, { athanLength: 'full', wakeMe: false }) : value,
  ]);
  return Object.fromEntries(entries);
}

export const ALERT_DEFINITIONS: RecordDefinitions<StoredAlertRecords> = {
  prayerAlerts: {
    migrations: [migratePrayerAlertsToV2],
    schema: createObjectSchema(
      FALLBACK_PRAYER_ALERTS,
      byPrayer((prayer) =>
        createObjectSchema(FALLBACK_PRAYER_ALERTS[prayer], {
          mode: v.picklist(modesFor(prayer)),
          voiceId: v.string(),
          athanLength: v.picklist(ATHAN_LENGTHS),
          preMinutes: createIntegerSchema(PRE_MINUTES),
          wakeMe: v.boolean(),
        }),
      ),
    ),
    getDefault: () => DEFAULT_PRAYER_ALERTS,
  },
  mute: {
    migrations: [],
    schema: v.nullable(
      v.object({
        from: instantSchema,
        span: v.picklist(MUTE_SPANS),
        until: v.optional(instantSchema),
      }),
    ),
    getDefault: () => null,
  },
  scheduledAlarms: {
    migrations: [],
    schema: createListSchema(
      v.object({
        id: v.string(),
        kind: v.picklist(ALARM_KINDS),
        fireAt: v.number(),
        osNotificationId: v.string(),
      }),
    ),
    getDefault: () => [],
  },
  announcements: {
    migrations: [],
    schema: createListSchema(
      v.object({
        eventId: v.string(),
        eventAt: v.number(),
        alarmId: v.string(),
        fireAt: v.number(),
      }),
    ),
    getDefault: () => [],
  },
  awakeAt: { migrations: [], schema: v.nullable(v.number()), getDefault: () => null },
  travelNoticeZone: { migrations: [], schema: v.nullable(v.string()), getDefault: () => null },
  lastTap: { migrations: [], schema: v.nullable(v.string()), getDefault: () => null },
};
