import { MemoryAlerts } from '@/test/support/memoryAlerts';

/** An AlertScheduler with fault injection. */
export class FaultyScheduler {
  /** Call number n rejects if `failurePattern[n % length]` is true. Null disables failures. */
  failurePattern = null;
  maxPendingCount = 0;
  private callCount = 0;
  private readonly alerts = new MemoryAlerts();
  /** After an Android force-stop these ids are still listed but no longer fire. */
  private disabledIds = new Set();

  async schedule(alert) {
    this.injectFailure();
    const result = await this.alerts.scheduler.schedule(alert);
    this.disabledIds.delete(alert.id);
    this.maxPendingCount = Math.max(this.maxPendingCount, this.alerts.queue.size);
    return result;
  }

  async cancel(id) {
    this.injectFailure();
    return this.alerts.scheduler.cancel(id);
  }

  async listPending() {
    this.injectFailure();
    return this.alerts.scheduler.listPending();
  }

  forceStop() {
    this.disabledIds = new Set(this.alerts.queue.keys());
  }

  deliverDueAlerts(now) {
    return this.alerts.fireDue(now, false).filter(({ id }) => !this.disabledIds.has(id));
  }

  private injectFailure() {
    this.callCount++;
    if (this.failurePattern?.[this.callCount % this.failurePattern.length]) {
      throw new Error(`Injected failure in scheduler call ${this.callCount}`);
    }
  }
}
