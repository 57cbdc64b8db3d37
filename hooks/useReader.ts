import { useEffect, useEffectEvent, useState } from 'react';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import {
  countFinishedAdhkar,
  type Counts,
  createEmptyCounts,
  findResumeIndex,
  findUnfinishedIndex,
  getCounts,
} from '@/domain/adhkar/progress';
import type { Round } from '@/domain/adhkar/round';
import { getDhikrCounts, incrementDhikrCount, setDhikrCounts } from '@/services/actions/adhkar';
import { useToday } from './useToday';

/** Long enough that an extra tap hits the finished dhikr, not the next. */
const ADVANCE_DELAY_MS = 600;

/** Undo outlasts a few taps, because a user who is counting quickly notices a reset late. */
const UNDO_TAP_LIMIT = 5;

interface Reader {
  /** Equals the round's item count on the finished page. */
  index: number;
  count: number;
  finishedCount: number;
  canReset: boolean;
  canUndoReset: boolean;
  incrementCount(): void;
  showDhikr(index: number): void;
  resetCounts(): void;
  undoReset(): void;
}

/** `round` must not change while the caller is mounted. `onInput` runs on each user action. */
export function useReader(round: Round, onInput: () => void): Reader {
  const { device, store } = useServices();
  const today = useToday();
  const counts = getCounts(useRecord('dhikrProgress'), round);
  const [index, setIndex] = useState(() => findResumeIndex(round, counts));
  const [isAdvancing, setIsAdvancing] = useState(false);
  const [undoState, setUndoState] = useState<{ counts: Counts; index: number } | null>(null);
  const tapCount = counts.reduce((sum, count) => sum + count, 0);
  const canUndoReset = undoState !== null && tapCount < UNDO_TAP_LIMIT;

  function showDhikr(dhikrIndex: number): void {
    onInput();
    setIndex(dhikrIndex);
    setIsAdvancing(false);
  }

  const showNextUnfinished = useEffectEvent(() =>
    showDhikr(findUnfinishedIndex(round, counts, index + 1)),
  );
  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(showNextUnfinished, ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing]);

  return {
    index,
    count: counts[index] ?? 0,
    finishedCount: countFinishedAdhkar(round, counts),
    canReset: tapCount > 0,
    canUndoReset,
    incrementCount() {
      if (isAdvancing) return;
      onInput();
      void incrementDhikrCount(store, round, index, today);
      // `counts` is stale if two taps arrive before a render.
      if (getDhikrCounts(store, round)[index] !== round.adhkar[index]?.repeat) return;
      device.tick();
      setIsAdvancing(true);
    },
    showDhikr,
    resetCounts() {
      if (!canUndoReset) setUndoState({ counts, index });
      void setDhikrCounts(store, round, createEmptyCounts(round), today);
      showDhikr(0);
    },
    undoReset() {
      if (!undoState) return;
      void setDhikrCounts(store, round, undoState.counts, today);
      showDhikr(undoState.index);
      setUndoState(null);
    },
  };
}
