import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

const HOLD_MS = 350;
const REPEAT_MS = 80;

interface Props {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep(): void;
}

export function RepeatButton({ onStep, ...props }: Props): ReactNode {
  const [held, setHeld] = useState(false);
  // A button that is disabled under the finger never hears of its release.
  if (held && props.disabled) setHeld(false);

  const step = useEffectEvent(onStep);
  useEffect(() => {
    if (!held) return;
    step();
    const timer = setInterval(step, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <IconButton
      {...props}
      tinted
      delayLongPress={HOLD_MS}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
