import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { getActivePlace, type Place } from '@/domain/places/place';
import type { CalculationSettings } from '@/domain/prayer/conventions';
import { createTimetable, type Timetable } from '@/domain/prayer/timetable';
import { useRecord, useSetting } from './ServicesContext';
import { requiredContext } from './required';

interface Whereabouts {
  place: Place;
  timetable: Timetable;
}

/** Null during onboarding. The screens that call `usePlace` exist only once there is a Place. */
export const [PlaceContext, usePlace] = requiredContext<Whereabouts>('A Place');

/** Returns the same object until a setting that affects prayer times changes. */
function useCalculationSettings(): CalculationSettings {
  const method = useSetting('method');
  const asrSchool = useSetting('asrSchool');
  const highLatRule = useSetting('highLatRule');
  const customFajrAngle = useSetting('customFajrAngle');
  const customIshaAngle = useSetting('customIshaAngle');
  return useMemo(
    () => ({ method, asrSchool, highLatRule, customFajrAngle, customIshaAngle }),
    [method, asrSchool, highLatRule, customFajrAngle, customIshaAngle],
  );
}

export function PlaceProvider({ children }: PropsWithChildren): ReactNode {
  const place = getActivePlace(useRecord('places'));
  const settings = useCalculationSettings();
  const value = useMemo(
    () => (place ? { place, timetable: createTimetable(place, settings) } : null),
    [place, settings],
  );
  return <PlaceContext value={value}>{children}</PlaceContext>;
}
