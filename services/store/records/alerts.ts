import * as v from 'valibot';
import { ALARM_KINDS, type ScheduledAlarm } from '@/domain/alerts/alarm';
import { type Mute, MUTE_SPANS } from '@/domain/alerts/mute';
import {
  DEFAULT_PRAYER_ALERTS,
  modesFor,
  type PrayerAlerts,
  PRE_MINUTES,
} from '@/domain/alerts/preferences';
import { byPrayer } from '@/domain/prayer/prayers';
import type { RecordDefinitions } from '../recordDefinition';
import {
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  instantSchema,
} from '../schemas';

export interface StoredAlertRecords {
  prayerAlerts: PrayerAlerts;
  mute: Mute | null;
  scheduledAlarms: ScheduledAlarm[];
  /** The last alert tap that was acted on, since Android can report it again. */
  lastTap: string | null;
}

export const ALERT_DEFINITIONS: RecordDefinitions<StoredAlertRecords> = {
  prayerAlerts: {
    migrations: [],
    schema: createObjectSchema(
      DEFAULT_PRAYER_ALERTS,
      byPrayer((prayer) =>
        createObjectSchema(DEFAULT_PRAYER_ALERTS[prayer], {
          mode: v.picklist(modesFor(prayer)),
          voiceId: v.string(),
          preMinutes: createIntegerSchema(PRE_MINUTES),
        }),
      ),
    ),
    getDefault: () => DEFAULT_PRAYER_ALERTS,
  },
  mute: {
    migrations: [],
    schema: v.nullable(v.object({ from: instantSchema, span: v.picklist(MUTE_SPANS) })),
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
  lastTap: { migrations: [], schema: v.nullable(v.string()), getDefault: () => null },
};
