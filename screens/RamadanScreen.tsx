import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AlertIssueBanner } from '@/components/alerts/AlertIssueBanner';
import { EidBoard } from '@/components/ramadan/EidBoard';
import { FastBoard } from '@/components/ramadan/FastBoard';
import { RamadanAlarms } from '@/components/ramadan/RamadanAlarms';
import { RamadanDatesRow } from '@/components/ramadan/RamadanDatesRow';
import { RamadanTimetable } from '@/components/ramadan/RamadanTimetable';
import { SightingBanner } from '@/components/ramadan/SightingBanner';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { TabRoutes } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getEid } from '@/domain/calendar/month';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useToday } from '@/hooks/useToday';

export default function RamadanScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'ramadan'>): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const calendar = useHijriCalendar();
  const title = t('tabs.ramadan');
  const ramadan = calendar.getRamadan(today);
  if (!ramadan) {
    return (
      <Screen title={title}>
        <Notice icon="calendar-alert" body={t('calendar.noHijri')} />
      </Screen>
    );
  }

  const eid = getEid(calendar, today);
  if (eid) {
    return (
      <Screen title={title}>
        <SightingBanner />
        <EidBoard eid={eid} date={today} />
        <RamadanDatesRow today={today} />
        <RamadanAlarms />
      </Screen>
    );
  }

  return (
    <Screen title={title} scrolls={false}>
      {/* Each alert that opens the tab remounts the list, which then starts at the countdown. */}
      <RamadanTimetable key={route.params?.openedAt} ramadan={ramadan} today={today}>
        <SightingBanner />
        <FastBoard ramadan={ramadan} today={today} />
        <AlertIssueBanner />
        <RamadanAlarms />
        <RamadanDatesRow today={today} />
      </RamadanTimetable>
    </Screen>
  );
}
