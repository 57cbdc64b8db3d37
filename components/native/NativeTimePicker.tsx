import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { TimePickerProps } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { wallTimeOf } from '@/domain/time/timeOfDay';
import { Button } from '../ui/Button';

/** iOS draws its own compact control. Android has only a dialog, which a button opens. */
export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { language, clock24, list, wallTime } = useLocalization();
  const { dark, primary } = usePalette();
  const pickerProps = {
    mode: 'time',
    // UTC has no skipped hours, and Hermes's local getters go stale after a change of zone.
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={`${language}@hours=${clock24 ? 'h23' : 'h12'}`}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={primary}
      />
    );
  }

  const time = wallTime(wallTimeOf(value));
  return (
    <Button
      look="outlined"
      label={time}
      aria-label={list([label, time])}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: clock24 })}
    />
  );
}
