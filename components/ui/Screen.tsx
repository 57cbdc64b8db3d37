import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, CONTENT, ROOMY_HEIGHT, SPACE } from '@/constants/layout';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { Header, type HeaderProps } from './Header';
import { StoreBanner } from './StoreBanner';

interface Props extends PropsWithChildren, HeaderProps {
  /** False where the children bring their own list. */
  scrolls?: boolean;
  /** A change of value resets the scroll position. */
  scrollKey?: string | number;
  /** Stays in view above the rest, where the screen has room for that. */
  pinned?: ReactNode;
  /** Stays under the thumb while the rest scrolls. */
  footer?: ReactNode;
}

export function Screen({
  scrolls = true,
  scrollKey,
  pinned,
  footer,
  children,
  ...header
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowMetrics();
  const { ScrollView } = usePlatformUi();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const clearOfHomeBar = { paddingBottom: bottom + SPACE.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      <View style={styles.band}>
        <StoreBanner />
      </View>
      {roomy && pinned && <View style={[styles.band, styles.pinned]}>{pinned}</View>}
      {scrolls ? (
        <ScrollView
          key={scrollKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[CONTENT, styles.content, !footer && clearOfHomeBar]}
        >
          {!roomy && pinned}
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.band, styles.footer, clearOfHomeBar]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  band: { ...COLUMN, paddingHorizontal: SPACE.lg },
  pinned: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  footer: { paddingTop: SPACE.sm, gap: SPACE.xs },
});
