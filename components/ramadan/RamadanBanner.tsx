import type { ReactNode } from 'react';
import { AlarmOfferBanner } from './AlarmOfferBanner';
import { SightingBanner } from './SightingBanner';

/** Home's Ramadan banners. On most days it renders nothing. */
export function RamadanBanner(): ReactNode {
  return (
    <>
      <SightingBanner />
      <AlarmOfferBanner />
    </>
  );
}
