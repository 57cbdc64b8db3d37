import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/layout';
import { ATHAN } from '@/constants/palette';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Prayer } from '@/domain/prayer/prayers';
import { SKY_FROM } from '@/domain/prayer/skyPhase';
import type { Instant } from '@/domain/time/instant';
import { ARABIC_PRAYER_NAMES } from '@/locales/fixed';
import { LedTime } from '../clock/LedTime';
import { Mosque } from '../scene/Mosque';
import { Stars } from '../scene/Stars';
import { Text } from '../ui/Text';

interface Props {
  lead: string;
  prayer: Prayer;
  at: Instant;
}

export function AthanScene({ lead, prayer, at }: Props): ReactNode {
  const { t, direction, ...words } = useLocalization();
  const { place } = usePlace();
  const { top } = useSafeAreaInsets();
  const unit = useWindowDimensions().height / 100;
  const phase = SKY_FROM[prayer];
  return (
    <LinearGradient
      colors={ATHAN.sky[phase]}
      locations={[0, 0.35, 0.72, 1]}
      style={[styles.sky, { paddingTop: top }]}
    >
      {phase === 'night' && <Stars />}
      <View style={[styles.call, { gap: unit }]}>
        <Text centred color={ATHAN.text}>
          {lead}
        </Text>
        <Text
          kind="arabic"
          centred
          allowFontScaling={false}
          aria-hidden={direction === 'ltr'}
          color={ATHAN.text}
          style={{ fontSize: unit * 9, lineHeight: unit * 15 }}
        >
          {ARABIC_PRAYER_NAMES[prayer]}
        </Text>
        {direction === 'ltr' && (
          <Text kind="title" role="heading" centred color={ATHAN.text}>
            {t(`prayers.${prayer}`)}
          </Text>
        )}
        <LedTime at={at} size={unit * 5} color={ATHAN.led} />
        <Text centred color={ATHAN.text}>
          {words.place(place)}
        </Text>
      </View>
      <Mosque height={Math.round(unit * 15)} color={ATHAN.ground} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  call: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
});
