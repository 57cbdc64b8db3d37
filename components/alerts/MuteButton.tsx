import { type ReactNode, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { createMute, MUTE_SPANS, type MuteSpan } from '@/domain/alerts/mute';
import { startMute } from '@/services/actions/alerts';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

export function MuteButton(): ReactNode {
  const { store, clock } = useServices();
  const { t } = useLocalization();
  const { timetable } = usePlace();
  const { card, border } = usePalette();
  const [asking, setAsking] = useState(false);

  function mute(span: MuteSpan): void {
    setAsking(false);
    void startMute(store, createMute(span, clock.now(), timetable));
  }

  return (
    <>
      <IconButton
        icon="bell-sleep-outline"
        label={t('mute.title')}
        onPress={() => setAsking(true)}
        style={{ backgroundColor: card, borderColor: border, borderWidth: 1 }}
      />
      {asking && (
        <Dialog title={t('mute.title')} body={t('mute.body')} onClose={() => setAsking(false)}>
          {MUTE_SPANS.map((span) => (
            <Button
              key={span}
              isSingleUse
              look="outlined"
              label={t(`mute.${span}`)}
              onPress={() => mute(span)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
