import type { CSSProperties, ReactNode } from 'react';
import type { SwitchProps } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import type { TimePickerProps } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { FONT_SCALE } from './fontScale';

/** react-native-web's Switch draws its thumb outside the track in a right-to-left layout. */
export function BrowserSwitch(props: SwitchProps): ReactNode {
  const isOn = props.value === true;
  return (
    <input
      type="checkbox"
      role="switch"
      aria-label={props['aria-label']}
      aria-checked={isOn}
      checked={isOn}
      onChange={() => props.onValueChange?.(!isOn)}
      style={{ '--track-color': props.trackColor?.[`${isOn}`] } as CSSProperties}
    />
  );
}

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { dark, text, tint } = usePalette();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        minHeight: TARGET,
        paddingInline: SPACE.md,
        border: 0,
        borderRadius: RADIUS.sm,
        background: tint,
        color: text,
        colorScheme: dark ? 'dark' : 'light',
        font: `${16 * FONT_SCALE}px Roboto, system-ui`,
      }}
    />
  );
}
