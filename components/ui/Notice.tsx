import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title?: string;
  body: string;
}

/** An empty, finished or failed state, with what to do next as its children. */
export function Notice({ icon, title, body, children }: Props): ReactNode {
  const { secondary } = usePalette();
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile name={icon} size={72} />
      </View>
      {title !== undefined && (
        <Text kind="heading" role="heading" aria-level={2} centred>
          {title}
        </Text>
      )}
      <Text centred color={secondary}>
        {body}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xl, gap: SPACE.lg },
  icon: { alignItems: 'center' },
});
