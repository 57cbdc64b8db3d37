import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { controls } from './controls';
import { DevApp } from './DevApp';

// As on a phone, a tab that is not showing leaves the page.
enableScreens();
Object.assign(window, { dev: controls });
registerRootComponent(DevApp);
