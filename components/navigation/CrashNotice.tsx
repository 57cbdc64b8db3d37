import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function CrashNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={[CONTENT, styles.centre]}>
      <Notice icon="alert-circle-outline" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {navigation.canGoBack() && (
          <Button look="plain" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
