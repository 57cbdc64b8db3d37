import type { ReactNode } from 'react';
import { ScrollView, Switch, Text, TextInput, View } from 'react-native';
import type { DirectedProps, PlatformUi } from '@/contexts/PlatformContext';
import { NativeTimePicker } from './NativeTimePicker';

function DirectedView({ direction, style, ...props }: DirectedProps): ReactNode {
  return <View {...props} style={[style, { direction }]} />;
}

export const nativeUi: PlatformUi = {
  Text,
  TextInput,
  ScrollView,
  Switch,
  TimePicker: NativeTimePicker,
  DirectedView,
  hasNativeAnimationDriver: true,
  getFontScale: (window) => window.fontScale,
};
