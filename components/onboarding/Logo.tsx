import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import ICON from '@/assets/images/icon.png';
import { RADIUS } from '@/constants/layout';

export function Logo(): ReactNode {
  return <Image aria-hidden source={ICON} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 52, height: 52, borderRadius: RADIUS.sm } });
