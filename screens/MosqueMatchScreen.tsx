import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { MatchFields } from '@/components/mosque/MatchFields';
import { MatchPreview } from '@/components/mosque/MatchPreview';
import { SaveMosqueFrame } from '@/components/mosque/SaveMosqueFrame';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useMosqueMatch } from '@/hooks/useMosqueMatch';

export default function MosqueMatchScreen({ navigation }: ScreenProps<'MosqueMatch'>): ReactNode {
  const { t, date } = useLocalization();
  const form = useMosqueMatch();
  const title = t('mosque.match.title');

  function submit(): void {
    // The keyboard would cover the questions under the lower fields.
    Keyboard.dismiss();
    form.submit();
  }

  if (form.previewedMatch) {
    return (
      <SaveMosqueFrame
        title={title}
        times={form.previewedMatch}
        editLabel={t('mosque.match.edit')}
        onEdit={form.closePreview}
      >
        <MatchPreview match={form.previewedMatch} firstDate={form.date} />
      </SaveMosqueFrame>
    );
  }
  const submitLabel = t(form.canSkipQuestions ? 'mosque.match.skipQuestioned' : 'common.continue');
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={<Button isSingleUse label={submitLabel} onPress={submit} />}
    >
      <Text kind="secondary">{t('mosque.match.help', { date: date(form.date) })}</Text>
      <MatchFields form={form} />
      <LeaveGuard edited={form.isEdited} />
    </Screen>
  );
}
