import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Gazetteer } from '@/domain/places/cities';
import { describePosition } from '@/domain/places/naming';
import type { Position } from '@/domain/places/place';
import type { PositionWarning } from '@/domain/places/positionCheck';
import { Banner } from '../ui/Banner';

interface Props {
  cities: Gazetteer;
  warning: PositionWarning;
  onCorrect(position: Position): void;
  onIgnore(): void;
}

export function PositionWarningBanner({ cities, warning, onCorrect, onIgnore }: Props): ReactNode {
  const { t, place } = useLocalization();
  const ignoreAction = { label: t('coordinates.saveAnyway'), onPress: onIgnore };
  if (warning.cause === 'zoneMismatch') {
    return <Banner message={t('coordinates.zoneMismatch')} actions={[ignoreAction]} />;
  }
  const { cause, corrected } = warning;
  return (
    <Banner
      message={t(`coordinates.${cause}`, { place: place(describePosition(cities, corrected)) })}
      actions={[
        ignoreAction,
        { label: t('coordinates.correct'), onPress: () => onCorrect(corrected) },
      ]}
    />
  );
}
