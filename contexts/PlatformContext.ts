import type { ComponentType, Ref } from 'react';
import type {
  ScaledSize,
  ScrollView,
  ScrollViewProps,
  SwitchProps,
  TextInputProps,
  TextProps,
  ViewProps,
} from 'react-native';
import type { Direction } from '@/domain/language';
import type { TimeOfDay } from '@/domain/time/timeOfDay';
import { requiredContext } from './required';

export interface DirectedProps extends ViewProps {
  direction: Direction;
}

export interface TimePickerProps {
  label: string;
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

/** The UI primitives whose implementation an entry point provides. */
export interface PlatformUi {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps>;
  ScrollView: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
  Switch: ComponentType<SwitchProps>;
  TimePicker: ComponentType<TimePickerProps>;
  DirectedView: ComponentType<DirectedProps>;
  hasNativeAnimationDriver: boolean;
  getFontScale(window: ScaledSize): number;
}

export const [PlatformContext, usePlatformUi] = requiredContext<PlatformUi>('PlatformUi');
