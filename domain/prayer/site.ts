import type { Locality } from '../places/place';

/** The fields of a Locality that prayer times depend on. */
export type Site = Omit<Locality, 'name' | 'localNames'>;
