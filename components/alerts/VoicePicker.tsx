import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Prayer } from '@/domain/prayer/prayers';
import { usePlayback } from '@/hooks/usePlayback';
import { athanFile, voiceOf, VOICES } from '@/services/audio/voices';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';

interface Props {
  prayer: Prayer;
  voiceId: string;
  onChange(voiceId: string): void;
}

export function VoicePicker({ prayer, voiceId, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const { playing, play, stop } = usePlayback();
  return (
    <Section title={t('prayerAlert.voice')} role="radiogroup">
      {VOICES.map(({ id, labelKey, credit, fajrFile }) => {
        const voice = t(labelKey);
        const file = athanFile(id, prayer);
        const heard = playing === file;
        const notes = [!credit && t('voices.synthesised'), fajrFile && t('voices.hasFajr')];
        return (
          <View key={id} style={styles.voice}>
            <IconButton
              tinted
              icon={heard ? 'stop' : 'play'}
              label={t(heard ? 'voices.stopPreview' : 'voices.preview', { voice })}
              onPress={() => (heard ? stop() : play({ file, occasion: 'preview', title: voice }))}
              style={styles.preview}
            />
            <ChoiceRow
              title={voice}
              subtitle={notes.filter(Boolean).join(' · ')}
              chosen={id === voiceOf(voiceId).id}
              onPress={() => onChange(id)}
              style={styles.choice}
            />
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  voice: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.md },
  preview: { borderRadius: RADIUS.sm },
  choice: { flex: 1, minHeight: 68 },
});
