import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { ATHAN_LENGTHS, type AthanLength } from '@/domain/alerts/preferences';
import type { Prayer } from '@/domain/prayer/prayers';
import { usePlayback } from '@/hooks/usePlayback';
import { getAthanSound, VOICES } from '@/services/audio/voices';
import { ChoiceRowWithButton } from '../ui/ChoiceRowWithButton';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';

interface Props {
  title: string;
  /** The prayer whose variant is previewed. */
  prayer: Prayer;
  /** Null where the prayers that this picker sets differ. */
  voiceId: string | null;
  athanLength: AthanLength | null;
  onChange(changes: { voiceId: string } | { athanLength: AthanLength }): void;
}

export function VoicePicker({ title, prayer, voiceId, athanLength, onChange }: Props): ReactNode {
  const { playback } = useServices();
  const { t } = useLocalization();
  const playingFile = usePlayback()?.sound.file;
  const stopPreview = useCallback(() => {
    if (playback.getCurrent()?.occasion === 'preview') playback.stop();
  }, [playback]);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  return (
    <>
      <Section title={title} role="radiogroup">
        {VOICES.map(({ id, labelKey, credit, fajrFile }) => {
          const voice = t(labelKey);
          const sound = getAthanSound({ voiceId: id, athanLength: athanLength ?? 'full' }, prayer);
          const isPlaying = playingFile === sound.file;
          const notes = [!credit && t('voices.synthesised'), fajrFile && t('voices.hasFajr')];
          return (
            <ChoiceRowWithButton
              key={id}
              title={voice}
              subtitle={notes.filter(Boolean).join(' · ')}
              chosen={id === voiceId}
              onPress={() => onChange({ voiceId: id })}
              button={{
                icon: isPlaying ? 'stop' : 'play',
                label: t(isPlaying ? 'voices.stopPreview' : 'voices.preview', { voice }),
                onPress: isPlaying
                  ? stopPreview
                  : () => playback.play({ sound, occasion: 'preview', title: voice }),
              }}
            />
          );
        })}
      </Section>
      <Segmented
        title={t('prayerAlert.length')}
        note={t('prayerAlert.lengthHelp')}
        options={ATHAN_LENGTHS.map((value) => ({ value, label: t(`prayerAlert.${value}`) }))}
        value={athanLength}
        onChange={(value) => onChange({ athanLength: value })}
      />
    </>
  );
}
