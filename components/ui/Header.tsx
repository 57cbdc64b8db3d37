import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, ROOMY_HEIGHT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { useSkyPhase } from '@/hooks/useSkyPhase';
import { MosqueBuilding } from '../scene/MosqueBuilding';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Replaces the mosque. */
  aside?: ReactNode;
}

/** Below this window width over `fontScale`, the title needs the mosque's space. */
const MIN_WIDTH_WITH_MOSQUE = 270;

/** The mosque has the ground's colour and its own column, so it joins the page and never meets the title. */
export function Header({ title, subtitle, onBack, aside }: HeaderProps): ReactNode {
  const { t } = useLocalization();
  const { sky, ground } = usePalette();
  const { top } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowMetrics();
  const phase = useSkyPhase();
  const isCompact = height < ROOMY_HEIGHT;
  const hasMosque = !aside && width / fontScale >= MIN_WIDTH_WITH_MOSQUE;
  return (
    <LinearGradient colors={sky[phase].colors} style={{ paddingTop: top }}>
      <View style={[styles.bar, { minHeight: isCompact ? 60 : 88 }]}>
        {onBack && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={() => onBack()}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text
            kind={isCompact || onBack ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle !== undefined && <Text maxFontSizeMultiplier={1.4}>{subtitle}</Text>}
        </View>
        {aside}
        {hasMosque && (
          <View style={styles.mosque}>
            <MosqueBuilding height={isCompact ? 48 : 72} color={ground} />
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.lg },
  back: { marginStart: -SPACE.md },
  titles: { flex: 1, paddingVertical: SPACE.xs, paddingEnd: SPACE.sm },
  mosque: { alignSelf: 'flex-end', marginBottom: -1 },
});
