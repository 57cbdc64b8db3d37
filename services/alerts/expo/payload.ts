import type { NotificationRequest } from 'expo-notifications';
import * as v from 'valibot';
import { ALARM_KINDS } from '@/domain/alerts/alarm';
import { REMINDED_CATEGORIES } from '@/domain/alerts/events';
import { PRAYERS } from '@/domain/prayer/prayers';
import type { DeliveredAlert } from '../NotificationEvents';

const category = v.optional(v.picklist(REMINDED_CATEGORIES));

/** A request carries its own time and kind, since neither platform gives its trigger back whole. */
const payloadSchema = v.object({
  id: v.string(),
  kind: v.picklist(ALARM_KINDS),
  fireAt: v.number(),
  channelId: v.optional(v.string()),
  sound: v.union([
    v.object({ type: v.picklist(['none', 'tone']) }),
    v.object({
      type: v.picklist(['athan', 'chime']),
      file: v.string(),
      isShort: v.optional(v.boolean()),
    }),
  ]),
  opens: v.union([
    v.object({ screen: v.picklist(['home', 'adhkar', 'ramadan']), category }),
    v.object({ screen: v.literal('athan'), prayer: v.picklist(PRAYERS), category }),
  ]),
});

export function parsePayload(
  request: NotificationRequest,
): (DeliveredAlert & { channelId?: string }) | null {
  const result = v.safeParse(payloadSchema, request.content.data);
  return result.success ? result.output : null;
}
