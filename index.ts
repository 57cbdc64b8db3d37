import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Mizwala } from '@/app/Mizwala';
import { nativeUi } from '@/components/native/nativeUi';
import { syncInBackground } from '@/services/alerts/expo/backgroundSync';
import { expoAlertAccess } from '@/services/alerts/expo/expoAlertAccess';
import { expoAlertInbox } from '@/services/alerts/expo/expoAlertInbox';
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
  access: expoAlertAccess,
  inbox: expoAlertInbox,
  location: expoLocationSource,
  player: expoSoundPlayer,
  device: expoDevice,
  filePicker: expoFilePicker,
  clock: systemClock,
  storage: AsyncStorage,
};

void preventAutoHideAsync();
void syncInBackground(getAppServices(services).sync);
registerRootComponent(() => createElement(Mizwala, { services, platformUi: nativeUi }));
