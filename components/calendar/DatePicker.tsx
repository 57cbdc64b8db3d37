import { type ReactNode, useState } from 'react';
import { type CivilDate, monthStart } from '@/domain/time/civilDate';
import { MonthGrid } from './MonthGrid';

interface Props {
  value: CivilDate;
  /** Called for a tap on a day, never for a change of month. */
  onChange(date: CivilDate): void;
}

/** Shows the month of `value`, unless the user is browsing another. */
export function DatePicker({ value, onChange }: Props): ReactNode {
  const [browsedMonth, setBrowsedMonth] = useState<CivilDate | null>(null);

  function selectDate(date: CivilDate): void {
    setBrowsedMonth(null);
    onChange(date);
  }

  return (
    <MonthGrid
      month={browsedMonth ?? monthStart(value)}
      selectedDate={value}
      onMonthChange={setBrowsedMonth}
      onSelect={selectDate}
    />
  );
}
