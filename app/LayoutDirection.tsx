import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Directed } from '@/components/ui/Directed';
import { useLocalization } from '@/contexts/LocalizationContext';

/** Mirrors the whole app as soon as the language changes, with no reload. */
export function LayoutDirection({ children }: PropsWithChildren): ReactNode {
  const { direction } = useLocalization();
  return (
    <Directed direction={direction} style={styles.root}>
      {children}
    </Directed>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
