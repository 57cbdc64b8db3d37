import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { controls } from './controls';
import { DevApp } from './DevApp';
import { registerFonts } from './ui/registerFonts';

registerFonts();
// As on a phone, a tab that is not showing leaves the page.
enableScreens();
// React Navigation would replace the page's title with each route's name.
Object.defineProperty(document, 'title', { value: document.title, writable: true });
Object.assign(window, { dev: controls });
registerRootComponent(DevApp);
