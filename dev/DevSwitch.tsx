import { type ReactNode, useSyncExternalStore } from 'react';
import { device } from './standIns';

interface Props {
  label: string;
  getValue(): boolean;
  /** Must end with a foreground change, on which `getValue` is read again. */
  onChange(value: boolean): void;
}

export function DevSwitch({ label, getValue, onChange }: Props): ReactNode {
  const value = useSyncExternalStore(device.onForegroundChange, getValue);
  return (
    <label>
      <input type="checkbox" checked={value} onChange={() => onChange(!value)} /> {label}
    </label>
  );
}
