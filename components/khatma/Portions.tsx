import { type ReactNode, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { canMarkDay, getLastLog, getLogForDate, type Khatma } from '@/domain/khatma/khatma';
import type { KhatmaPlan } from '@/domain/khatma/plan';
import { addDays, type CivilDate } from '@/domain/time/civilDate';
import { useEarliestMarkableDate } from '@/hooks/useEarliestMarkableDate';
import { useToday } from '@/hooks/useToday';
import { markKhatmaDay } from '@/services/actions/khatma';
import { PortionCard } from './PortionCard';

/** Today's portion, preceded until Fajr by yesterday's if that is unmarked. */
export function Portions({ khatma, plan }: { khatma: Khatma; plan: KhatmaPlan }): ReactNode {
  const { store } = useServices();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isBeforeFajr = useEarliestMarkableDate() === yesterday;
  // A card that was marked late stays visible, so that the mark can be undone.
  const [lateMarkDate, setLateMarkDate] = useState<CivilDate | null>(null);

  const canMarkYesterday = isBeforeFajr && canMarkDay(khatma, plan, yesterday);
  const canUndoYesterday =
    isBeforeFajr && lateMarkDate === yesterday && getLastLog(khatma, plan)?.date === yesterday;

  function markYesterday(): void {
    setLateMarkDate(yesterday);
    void markKhatmaDay(store, yesterday);
  }

  return (
    <>
      {(canMarkYesterday || canUndoYesterday) && (
        <PortionCard
          isYesterday
          plan={plan}
          date={yesterday}
          log={getLogForDate(khatma, plan, yesterday)}
          onMark={markYesterday}
        />
      )}
      <PortionCard
        isSecondary={canMarkYesterday}
        plan={plan}
        date={today}
        log={getLogForDate(khatma, plan, today)}
        onMark={() => markKhatmaDay(store, today)}
      />
    </>
  );
}
