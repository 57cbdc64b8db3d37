import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { PRAYER_ICONS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { ATHAN } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { RADIANS } from '@/domain/places/geometry';
import { FIVE_PRAYERS } from '@/domain/prayer/prayers';
import { useContentWidth } from '@/hooks/useContentWidth';
import { MosqueBuilding } from '../scene/MosqueBuilding';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Degrees along the drawn arc. */
const PRAYER_ANGLES = { fajr: 16, dhuhr: 58, asr: 90, maghrib: 122, isha: 164 };
const MARKER = { width: 64, size: 34 };
const TOP_MARGIN = 46;

/** The five prayers along the day's arc, over a mosque. */
export function SunPathPicture(): ReactNode {
  const { t } = useLocalization();
  const width = useContentWidth();
  const height = Math.round(width * 0.52);
  const radius = { x: width / 2 - 28, y: height - TOP_MARGIN };
  return (
    <View aria-hidden style={styles.frame}>
      <LinearGradient
        colors={ATHAN.sky.dawn}
        locations={[0, 0.4, 0.8, 1]}
        style={[styles.sky, { height }]}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Ellipse
            cx={width / 2}
            cy={height}
            rx={radius.x}
            ry={radius.y}
            fill="none"
            stroke={ATHAN.led}
            strokeDasharray="2 6"
          />
        </Svg>
        {FIVE_PRAYERS.map((prayer) => {
          const angle = PRAYER_ANGLES[prayer] * RADIANS;
          const start = (width - MARKER.width) / 2 - Math.cos(angle) * radius.x;
          const bottom = Math.sin(angle) * radius.y - MARKER.size / 2;
          return (
            <View key={prayer} style={[styles.marker, { start, bottom }]}>
              <Text kind="caption" centred allowFontScaling={false} color={ATHAN.text}>
                {t(`prayers.${prayer}`)}
              </Text>
              <View style={styles.disc}>
                <Icon name={PRAYER_ICONS[prayer]} size={20} color={ATHAN.ground} />
              </View>
            </View>
          );
        })}
        <MosqueBuilding height={Math.round(height * 0.5)} color={ATHAN.ground} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingBottom: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: ATHAN.ground,
    overflow: 'hidden',
  },
  sky: { alignItems: 'center', justifyContent: 'flex-end' },
  marker: { position: 'absolute', width: MARKER.width, alignItems: 'center', gap: 2 },
  disc: {
    width: MARKER.size,
    height: MARKER.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER.size / 2,
    backgroundColor: ATHAN.button,
  },
});
