import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function IconTile({ name, size = TARGET, color }: Props): ReactNode {
  const { tint, primary } = usePalette();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27, backgroundColor: tint },
      ]}
    >
      <Icon name={name} size={size / 2} color={color ?? primary} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
