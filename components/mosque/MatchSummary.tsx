import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { MosqueMatch } from '@/domain/mosque/mosque';
import { PRAYERS } from '@/domain/prayer/prayers';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { formatOffsets } from './formatOffsets';

export function MatchSummary({ match }: { match: MosqueMatch }): ReactNode {
  const localization = useLocalization();
  const { t, list } = localization;
  const { settings, latitude, offsets, ishaFollowsMaghrib } = match;
  const angles = { fajr: settings.customFajrAngle, isha: settings.customIshaAngle };
  const method = list([
    settings.method === 'Custom'
      ? t('calculation.angles', angles)
      : t(`methods.${settings.method}`),
    latitude !== null && t('mosque.match.latitude', { degrees: Math.abs(latitude) }),
  ]);
  const offsetList = formatOffsets(
    localization,
    ishaFollowsMaghrib ? { ...offsets, isha: 0 } : offsets,
  );
  const unfittedList = list(
    PRAYERS.map((prayer) => offsets[prayer] === null && t(`prayers.${prayer}`)),
  );
  return (
    <Section title={t('mosque.match.result')}>
      <Row icon="angle-acute" title={t('calculation.method')} subtitle={method} />
      {offsets.asr !== null && (
        <Row
          icon="weather-partly-cloudy"
          title={t('calculation.asrSchool')}
          subtitle={t(`calculation.${settings.asrSchool}`)}
        />
      )}
      {ishaFollowsMaghrib && (
        <Row
          icon="weather-night"
          title={t('prayers.isha')}
          subtitle={t('mosque.match.ishaInterval', {
            duration: t('units.minutes', { count: offsets.isha ?? 0 }),
          })}
        />
      )}
      {offsetList !== '' && (
        <Row icon="plus-minus-variant" title={t('mosque.match.offsets')} subtitle={offsetList} />
      )}
      {unfittedList !== '' && (
        <Row
          icon="alert-circle-outline"
          title={unfittedList}
          subtitle={t('mosque.match.unfitted')}
        />
      )}
    </Section>
  );
}
