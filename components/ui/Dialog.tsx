import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Button } from './Button';
import { Card } from './Card';
import { Directed } from './Directed';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  body?: string;
  /** Replaces "Cancel". */
  closeLabel?: string;
  onClose(): void;
}

/** It steps aside while another screen, such as the athan, is on top. */
export function Dialog({
  title,
  body,
  closeLabel,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { scrim, sheet } = usePalette();
  const { t, direction } = useLocalization();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: scrim }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrim, { paddingVertical: top + SPACE.lg }]}
        >
          <Directed direction={direction} style={styles.frame}>
            <Card style={[styles.sheet, { backgroundColor: sheet }]}>
              <Text kind="heading" role="heading">
                {title}
              </Text>
              {body !== undefined && <Text kind="secondary">{body}</Text>}
              {children}
              <Button
                isSingleUse
                look="plain"
                label={closeLabel ?? t('common.cancel')}
                onPress={onClose}
              />
            </Card>
          </Directed>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  frame: { width: '100%', maxWidth: 380 },
  sheet: { borderRadius: RADIUS.lg, padding: SPACE.xl, paddingBottom: SPACE.md },
});
