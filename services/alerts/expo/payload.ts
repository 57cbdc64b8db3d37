import type { NotificationRequest } from 'expo-notifications';
import * as v from 'valibot';
import { DHIKR_CATEGORIES } from '@/domain/adhkar/dhikr';
import { ALARM_KINDS } from '@/domain/alerts/alarm';
import { PRAYERS } from '@/domain/prayer/prayers';
import type { AlertDelivery } from '../AlertInbox';

export const ATHAN_CATEGORY = 'athan';
export const STOP_ACTION = 'stop';

/** A request carries its own time and kind, since neither platform gives its trigger back whole. */
const Payload = v.object({
  id: v.string(),
  kind: v.picklist(ALARM_KINDS),
  fireAt: v.number(),
  sound: v.union([
    v.object({ type: v.picklist(['none', 'tone']) }),
    v.object({ type: v.picklist(['athan', 'chime']), file: v.string() }),
  ]),
  opens: v.union([
    v.object({ screen: v.picklist(['home', 'ramadan']) }),
    v.object({ screen: v.literal('athan'), prayer: v.picklist(PRAYERS) }),
    v.object({ screen: v.literal('adhkar'), category: v.picklist(DHIKR_CATEGORIES) }),
  ]),
});

export function payloadOf(request: NotificationRequest): AlertDelivery['alert'] | null {
  const result = v.safeParse(Payload, request.content.data);
  return result.success ? result.output : null;
}
