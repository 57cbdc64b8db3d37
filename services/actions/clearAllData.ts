import type { AppServices } from '../appServices';

/** With no Place left, the sync cancels every alarm. */
export async function clearAllData({ store, sync, positionTracker }: AppServices): Promise<void> {
  positionTracker.clearPosition();
  await Promise.all([store.clear(), sync.run()]);
}
