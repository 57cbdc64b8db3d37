import { type ReactNode, useSyncExternalStore } from 'react';
import { device } from './standIns';

interface Props {
  label: string;
  getValue(): boolean;
  onChange(value: boolean): void;
}

/** On a phone, system settings and the position change while the app is in the background. */
export function emitForegroundChange(): void {
  device.setForeground(device.isForeground());
}

export function DevSwitch({ label, getValue, onChange }: Props): ReactNode {
  const value = useSyncExternalStore(device.onForegroundChange, getValue);

  function toggleValue(): void {
    onChange(!value);
    emitForegroundChange();
  }

  return (
    <label>
      <input type="checkbox" checked={value} onChange={toggleValue} /> {label}
    </label>
  );
}
