import { useState } from 'react';
import type { Round, RoundRequest } from '@/domain/adhkar/round';
import { MINUTE } from '@/domain/time/instant';
import { useNow } from './useNow';
import { useRound } from './useRound';

const IDLE_TIMEOUT_MS = 30 * MINUTE;

interface OpenRound {
  round: Round;
  resetIdleTimeout(): void;
}

/**
 * Keeps the requested round open past midnight or the next prayer. A new `request` object replaces
 * it, and so does the current round after IDLE_TIMEOUT_MS without input.
 */
export function useOpenRound(request: RoundRequest): OpenRound {
  const now = useNow();
  const requestedRound = useRound(request);
  const currentRound = useRound({ category: request.category });
  const requestedState = { request, round: requestedRound, lastInputAt: now };
  const [state, setState] = useState(requestedState);

  const isIdle = now - state.lastInputAt >= IDLE_TIMEOUT_MS;
  if (state.request !== request) setState(requestedState);
  else if (isIdle && state.round !== currentRound) setState({ ...state, round: currentRound });

  return {
    round: state.round,
    resetIdleTimeout() {
      if (state.lastInputAt !== now) setState({ ...state, lastInputAt: now });
    },
  };
}
