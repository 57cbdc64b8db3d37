import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends DialogProps {
  action: string;
  onConfirm(): void;
}

/** Asks before something is lost. */
export function Confirm({ action, onConfirm, ...dialog }: Props): ReactNode {
  const { danger } = usePalette();
  function confirm(): void {
    dialog.onClose();
    onConfirm();
  }
  return (
    <Dialog {...dialog}>
      <Button isSingleUse label={action} color={danger} onPress={confirm} />
    </Dialog>
  );
}
