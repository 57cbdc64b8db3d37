import { type ReactNode, useState } from 'react';
import { usePalette } from '@/contexts/ThemeContext';
import { Confirm } from './Confirm';
import { Row } from './Row';

interface Props {
  title: string;
  confirmation: { title: string; body: string; action: string };
  onDelete(): void;
}

/** Calls `onDelete` only after the user confirms. */
export function DeleteRow({ title, confirmation, onDelete }: Props): ReactNode {
  const { danger } = usePalette();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="trash-can-outline"
        title={title}
        color={danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm {...confirmation} onConfirm={onDelete} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
