import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { DhikrCategory, DhikrItem } from '@/domain/adhkar/dhikr';
import { useAdhkar } from './useAdhkar';

/** Long enough that a stray extra tap lands on the finished dhikr, not on the next. */
const ADVANCE_PAUSE_MS = 600;

interface Reader {
  /** Undefined once the round is finished. */
  dhikr: DhikrItem | undefined;
  index: number;
  total: number;
  done: number;
  count: number;
  tap(): void;
  turnTo(index: number): void;
  restart(): void;
}

export function useReader(category: DhikrCategory, fresh: boolean): Reader {
  const { device } = useServices();
  const round = useAdhkar(category);
  const { adhkar, remaining } = round;

  /** The next unfinished dhikr, going round to any that were skipped; past the end if none is left. */
  function unfinishedFrom(start: number): number {
    const open = remaining.map((dhikr) => adhkar.indexOf(dhikr));
    return open.find((index) => index >= start) ?? open[0] ?? adhkar.length;
  }

  const [page, setPage] = useState({ index: fresh ? 0 : unfinishedFrom(0), leaving: false });
  const turnTo = (index: number): void => setPage({ index, leaving: false });
  // Midnight reopens a finished round.
  const index = page.index < adhkar.length ? page.index : unfinishedFrom(0);
  const dhikr = adhkar[index];

  const resetRound = useEffectEvent(round.reset);
  useLayoutEffect(() => void (fresh && resetRound()), [fresh]);

  const advance = useEffectEvent(() => turnTo(unfinishedFrom(index + 1)));
  useEffect(() => {
    if (!page.leaving) return;
    const timer = setTimeout(advance, ADVANCE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [page.leaving]);

  return {
    dhikr,
    index,
    total: adhkar.length,
    done: adhkar.length - remaining.length,
    count: dhikr ? round.countOf(dhikr) : 0,
    tap() {
      if (!dhikr || page.leaving || !round.count(dhikr)) return;
      device.tick();
      setPage({ index, leaving: true });
    },
    turnTo,
    restart() {
      round.reset();
      turnTo(0);
    },
  };
}
