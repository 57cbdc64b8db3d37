import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DhikrCategory } from '@/domain/adhkar/dhikr';
import type { RemindedCategory } from '@/domain/alerts/events';
import type { LocationFailure } from '@/domain/places/place';
import type { Prayer } from '@/domain/prayer/prayers';
import type { Instant } from '@/domain/time/instant';

export type TabName = 'home' | 'qibla' | 'adhkar' | 'calendar' | 'ramadan' | 'khatma' | 'settings';
export type TabRoutes = Record<Exclude<TabName, 'ramadan'>, undefined> & {
  /** `openedAt` changes with each alert that opens the tab, which then scrolls to its countdown. */
  ramadan: { openedAt: Instant } | undefined;
};

export type CalculationTopic = 'method' | 'asrSchool' | 'highLatRule';

export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Place: { failure?: LocationFailure } | undefined;
  Coordinates: { editing?: boolean } | undefined;
  PrayerAlert: { prayer: Prayer };
  Athan: {
    prayer: Prayer;
    at: Instant;
    alertId: string;
    isTest: boolean;
    /** The adhkar whose reminder shares this alert. */
    category?: RemindedCategory;
    /** When the screen was opened, or Play was last pressed. */
    lastUsedAt: Instant;
  };
  Alerts: undefined;
  PendingAlerts: undefined;
  AlertHealth: undefined;
  Calculation: { topic: Exclude<CalculationTopic, 'method'> };
  Language: undefined;
  About: undefined;
  AdhkarReader: {
    category: DhikrCategory;

    athan?: { prayer: Prayer; at: Instant };
  };
  EverydayDuas: undefined;
  Dua: { dhikrId: string };
  KhatmaForm: undefined;
  Method: undefined;
  Mosque: undefined;
  MosqueMatch: undefined;
  MosqueImport: undefined;
  HijriCalendar: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is typed
    interface RootParamList extends Routes {}
  }
}
