import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { usePalette } from '@/contexts/ThemeContext';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The dark, gold-framed card at the top of the Ramadan tab. */
export function Board({ title, subtitle, children }: Props): ReactNode {
  const { board } = usePalette();
  return (
    <Card style={[styles.board, { backgroundColor: board }]}>
      <Text kind="heading" centred color={BOARD.hijri}>
        {title}
      </Text>
      <Text kind="secondary" centred color={BOARD.secondary}>
        {subtitle}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  board: { gap: SPACE.xs, borderWidth: 2, borderColor: BOARD.gold, borderRadius: RADIUS.lg },
});
