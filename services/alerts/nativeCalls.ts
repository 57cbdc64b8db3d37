import { SECOND } from '@/domain/time/instant';
import { withTimeout } from '../async';
import type { ErrorLogger } from '../errorLog';

export const CALL_TIMEOUT = 5 * SECOND;

/** Resolves to the result of `call`, or to null if it is rejected or times out. */
export type CallGuard = <T>(operation: string, call: Promise<T>) => Promise<T | null>;

export function createCallGuard(onError: ErrorLogger, onLateSettle?: () => void): CallGuard {
  return (operation, call) =>
    withTimeout(CALL_TIMEOUT, call, onLateSettle).catch((error: unknown) => {
      onError(operation, error);
      return null;
    });
}
