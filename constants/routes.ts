import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DhikrCategory } from '@/domain/adhkar/dhikr';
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
    isTest: boolean;
    play: { file: string; occasion: 'automatic' | 'tapped' } | null;
  };
  AlertHealth: undefined;
  Calculation: { topic: CalculationTopic };
  Language: undefined;
  About: undefined;
  AdhkarReader: {
    category: DhikrCategory;
    fresh?: boolean;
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
