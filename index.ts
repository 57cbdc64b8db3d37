import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Mizwala } from '@/app/Mizwala';
import { nativeUi } from '@/components/native/nativeUi';
import { registerBackgroundTasks } from '@/services/alerts/expo/backgroundTasks';
import { expoNotificationPermissions } from '@/services/alerts/expo/expoNotificationPermissions';
import { expoNotificationEvents } from '@/services/alerts/expo/expoNotificationEvents';
import { expoAlertScheduler } from '@/services/alerts/expo/expoAlertScheduler';
import { expoSoundPlayer } from '@/services/audio/expoSoundPlayer';
import { systemClock } from '@/services/clock/systemClock';
import { getAppServices } from '@/services/appServices';
import { expoDevice } from '@/services/device/expoDevice';
import { expoFilePicker } from '@/services/files/expoFilePicker';
import { expoLocationSource } from '@/services/location/expoLocationSource';
import type { Services } from '@/services/Services';

const services: Services = {
  scheduler: expoAlertScheduler,
  permissions: expoNotificationPermissions,
  notifications: expoNotificationEvents,
  location: expoLocationSource,
  player: expoSoundPlayer,
  device: expoDevice,
  filePicker: expoFilePicker,
  clock: systemClock,
  storage: AsyncStorage,
};

void preventAutoHideAsync();
registerBackgroundTasks(getAppServices(services));
registerRootComponent(() => createElement(Mizwala, { services, platformUi: nativeUi }));
