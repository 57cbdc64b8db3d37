import { MemoryAlerts } from '@/test/support/memoryAlerts';

/** An AlertScheduler with fault injection. */
export class FaultyScheduler {
  /** Call number n rejects if `failurePattern[n % length]` is true. Null disables failures. */
  failurePattern = null;
  maxPendingCount = 0;
  lateCallCount = 0;
  private callCount = 0;
  private lateCallNumber = null;
  private resumeLateCall = null;
  /** After an Android force-stop these ids are still listed but no longer fire. */
  private disabledIds = new Set();

  constructor(capacity) {
    this.capacity = capacity;
    this.alerts = new MemoryAlerts(capacity);
  }

  async schedule(alert) {
    await this.injectFault();
    const result = await this.alerts.scheduler.schedule(alert);
    this.disabledIds.delete(alert.id);
    return result;
  }

  async cancel(id) {
    await this.injectFault();
    return this.alerts.scheduler.cancel(id);
  }

  async listPending() {
    await this.injectFault();
    return this.alerts.scheduler.listPending();
  }

  /** Suspends the call that is `callOffset` calls from now, until `completeLateCall`. */
  delayCall(callOffset) {
    this.lateCallNumber = this.callCount + callOffset;
  }

  completeLateCall() {
    this.resumeLateCall?.();
    this.resumeLateCall = null;
  }

  forceStop() {
    this.disabledIds = new Set(this.alerts.queue.keys());
  }

  deliverDueAlerts(now) {
    this.lateCallNumber = null;
    this.recordPendingCount();
    return this.alerts.fireDue(now, false).filter(({ id }) => !this.disabledIds.has(id));
  }

  /** A late call can exceed the capacity until the sync that it triggers, so it is not counted. */
  private recordPendingCount() {
    if (this.lateCallNumber !== null) return;
    this.maxPendingCount = Math.max(this.maxPendingCount, this.alerts.queue.size);
  }

  private async injectFault() {
    this.recordPendingCount();
    this.callCount++;
    if (this.callCount === this.lateCallNumber) {
      this.lateCallCount++;
      await new Promise((resolve) => (this.resumeLateCall = resolve));
    } else if (this.failurePattern?.[this.callCount % this.failurePattern.length]) {
      throw new Error(`Injected failure in scheduler call ${this.callCount}`);
    }
  }
}
