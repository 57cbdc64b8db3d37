import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { ScreenBoundary } from '@/components/navigation/ScreenBoundary';
import type { Routes } from '@/constants/routes';
import { onDemand } from './onDemand';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const Onboarding = onDemand(() => import('@/screens/OnboardingScreen'));
const Athan = onDemand(() => import('@/screens/AthanScreen'));
const Place = onDemand(() => import('@/screens/PlaceScreen'));
const Coordinates = onDemand(() => import('@/screens/CoordinatesScreen'));
const PrayerAlert = onDemand(() => import('@/screens/PrayerAlertScreen'));
const AlertHealth = onDemand(() => import('@/screens/AlertHealthScreen'));
const Calculation = onDemand(() => import('@/screens/CalculationScreen'));
const Language = onDemand(() => import('@/screens/LanguageScreen'));
const About = onDemand(() => import('@/screens/AboutScreen'));
const AdhkarReader = onDemand(() => import('@/screens/AdhkarReaderScreen'));
const EverydayDuas = onDemand(() => import('@/screens/EverydayDuasScreen'));
const Dua = onDemand(() => import('@/screens/DuaScreen'));
const Alerts = onDemand(() => import('@/screens/AlertsScreen'));
const PendingAlerts = onDemand(() => import('@/screens/PendingAlertsScreen'));
const Method = onDemand(() => import('@/screens/MethodScreen'));
const HijriCalendar = onDemand(() => import('@/screens/HijriCalendarScreen'));
const Mosque = onDemand(() => import('@/screens/MosqueScreen'));
const MosqueMatch = onDemand(() => import('@/screens/MosqueMatchScreen'));
const MosqueImport = onDemand(() => import('@/screens/MosqueImportScreen'));
const KhatmaForm = onDemand(() => import('@/screens/KhatmaFormScreen'));

export const Screens = memo(function Screens({ isOnboarded }: { isOnboarded: boolean }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Athan" component={Athan} options={{ animation: 'fade' }} />
          <Stack.Screen name="PrayerAlert" component={PrayerAlert} />
          <Stack.Screen name="AlertHealth" component={AlertHealth} />
          <Stack.Screen name="Calculation" component={Calculation} />
          <Stack.Screen name="Language" component={Language} />
          <Stack.Screen name="About" component={About} />
          <Stack.Screen name="AdhkarReader" component={AdhkarReader} />
          <Stack.Screen name="EverydayDuas" component={EverydayDuas} />
          <Stack.Screen name="Dua" component={Dua} />
          <Stack.Screen name="Alerts" component={Alerts} />
          <Stack.Screen name="PendingAlerts" component={PendingAlerts} />
          <Stack.Screen name="Method" component={Method} />
          <Stack.Screen name="HijriCalendar" component={HijriCalendar} />
          <Stack.Screen name="Mosque" component={Mosque} />
          <Stack.Screen name="MosqueMatch" component={MosqueMatch} />
          <Stack.Screen name="MosqueImport" component={MosqueImport} />
          <Stack.Screen name="KhatmaForm" component={KhatmaForm} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={Onboarding} />
      )}
      <Stack.Group navigationKey={String(isOnboarded)}>
        <Stack.Screen name="Place" component={Place} />
        <Stack.Screen name="Coordinates" component={Coordinates} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
