import type { Alarm } from '@/domain/alerts/plan';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { SECOND } from '@/domain/time/instant';
import { loadLocalization } from '@/locales/localization';
import type { AppServices } from '../appServices';
import { alertRecordsIn } from './alertRecords';
import { setupFor } from './channels';
import { composeAlert } from './compose';

export const TEST_DELAY_SECONDS = 5;

export type TestOutcome = 'sent' | 'denied' | 'failed';

/** Sends a prayer's athan as a real notification, since the app's own player proves nothing of it. */
export async function sendTestAthan(core: AppServices, time: PrayerTime): Promise<TestOutcome> {
  const records = alertRecordsIn(core.store);
  if (!records) return 'failed';
  try {
    const words = await loadLocalization(records.settings);
    const fireAt = (Math.round(core.clock.now() / SECOND) + TEST_DELAY_SECONDS) * SECOND;
    const test = { id: 'test', fireAt };
    const alarm: Alarm = { ...test, sound: 'athan', reasons: [{ ...test, kind: 'test', time }] };
    const alert = composeAlert(alarm, records, words);
    await core.access.prepare(setupFor([alert], words.t));
    return (await core.scheduler.schedule(alert)) === 'denied' ? 'denied' : 'sent';
  } catch {
    return 'failed';
  }
}
