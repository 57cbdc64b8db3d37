import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { activePlace, type Place } from '@/domain/places/place';
import { createTimetable, type Timetable } from '@/domain/prayer/timetable';
import { useRecord } from './CoreContext';
import { requiredContext } from './required';

interface Whereabouts {
  place: Place;
  timetable: Timetable;
}

/** Null during onboarding. The screens that call `usePlace` exist only once there is a Place. */
export const [PlaceContext, usePlace] = requiredContext<Whereabouts>('A Place');

export function PlaceProvider({ children }: PropsWithChildren): ReactNode {
  const place = activePlace(useRecord('places'));
  const settings = useRecord('settings');
  const prayerAlerts = useRecord('prayerAlerts');
  const value = useMemo(
    () => (place ? { place, timetable: createTimetable(place, settings, prayerAlerts) } : null),
    [place, settings, prayerAlerts],
  );
  return <PlaceContext value={value}>{children}</PlaceContext>;
}
