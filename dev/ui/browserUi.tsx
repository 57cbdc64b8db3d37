import './browser.css';
import { ScrollView, View } from 'react-native';
import type { PlatformUi } from '@/contexts/PlatformContext';
import { BrowserSwitch, BrowserTimePicker } from './BrowserControls';
import { BrowserText, BrowserTextInput } from './BrowserText';
import { FONT_SCALE } from './fontScale';

export const browserUi: PlatformUi = {
  Text: BrowserText,
  TextInput: BrowserTextInput,
  // A keyboard can scroll only an element that takes focus.
  ScrollView: (props) => <ScrollView tabIndex={0} {...props} />,
  Switch: BrowserSwitch,
  TimePicker: BrowserTimePicker,
  DirectedView: ({ direction, ...props }) => <View {...props} {...{ dir: direction }} />,
  hasNativeAnimationDriver: false,
  getFontScale: () => FONT_SCALE,
};
