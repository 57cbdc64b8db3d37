import type { ReactNode } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { MosqueOffer } from './MosqueOffer';
import { MosqueReminderBanner } from './MosqueReminderBanner';

export function MosqueBanner(): ReactNode {
  const { mosque } = usePlace().place;
  return mosque ? <MosqueReminderBanner times={mosque.times} /> : <MosqueOffer />;
}
