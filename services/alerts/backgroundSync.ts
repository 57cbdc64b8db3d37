import { trackDeviceZone } from '../actions/travel';
import type { AppServices } from '../appServices';
import type { SyncResult } from './alarmSync';
import { sendTravelNotice } from './unplannedAlerts';

export async function runBackgroundSync(services: AppServices): Promise<SyncResult> {
  const result = await services.sync.run();
  await trackDeviceZone(services);
  await sendTravelNotice(services);
  return result;
}
