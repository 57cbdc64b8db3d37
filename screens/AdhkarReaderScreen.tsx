import type { ReactNode } from 'react';
import { RoundReader } from '@/components/adhkar/RoundReader';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useOpenRound } from '@/hooks/useOpenRound';

export default function AdhkarReaderScreen({
  navigation,
  route,
}: ScreenProps<'AdhkarReader'>): ReactNode {
  const { category } = route.params;
  const { t } = useLocalization();
  const { round, resetIdleTimeout } = useOpenRound(route.params);
  return (
    <RoundReader
      key={`${category} ${round.id} ${round.date}`}
      title={t(`adhkar.categories.${category}`)}
      round={round}
      onInput={resetIdleTimeout}
      onClose={() => navigation.goBack()}
    />
  );
}
