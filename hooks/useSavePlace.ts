import { useCore } from '@/contexts/CoreContext';
import { type Locality, type PlaceSource, settleIn } from '@/domain/places/place';

export function useSavePlace(): (locality: Locality, source: PlaceSource) => void {
  const { store, clock } = useCore();
  // A refusal was a choice of the old Place over that spot, and says nothing about the new one.
  return (locality, source) =>
    void store.set({ places: settleIn(locality, source, clock.now()), declinedSpots: [] });
}
