import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { TabScene } from '@/components/navigation/TabScene';
import { MethodOffer } from '@/components/place/MethodOffer';
import type { TabRoutes } from '@/constants/routes';
import HomeScreen from '@/screens/HomeScreen';
import { onDemand } from './onDemand';

const Tab = createBottomTabNavigator<TabRoutes>();

const Qibla = onDemand(() => import('@/screens/QiblaScreen'));
const Adhkar = onDemand(() => import('@/screens/AdhkarScreen'));
const Calendar = onDemand(() => import('@/screens/CalendarScreen'));
const Ramadan = onDemand(() => import('@/screens/RamadanScreen'));
const Khatma = onDemand(() => import('@/screens/KhatmaScreen'));
const Settings = onDemand(() => import('@/screens/SettingsScreen'));

export function Tabs(): ReactNode {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}

        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        <Tab.Screen name="home" component={HomeScreen} />
        <Tab.Screen name="qibla" component={Qibla} />
        <Tab.Screen name="adhkar" component={Adhkar} />
        <Tab.Screen name="calendar" component={Calendar} />
        <Tab.Screen name="ramadan" component={Ramadan} />
        <Tab.Screen name="khatma" component={Khatma} />
        <Tab.Screen name="settings" component={Settings} />
      </Tab.Navigator>
      <MethodOffer />
    </>
  );
}
