import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Arch } from '@/components/clock/Arch';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useContentWidth } from '@/hooks/useContentWidth';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

/** Explains a permission before the system prompt requests it. */
export function PermissionIntro({ icon, title, body }: Props): ReactNode {
  const width = useContentWidth();
  return (
    <Arch width={width}>
      <View style={styles.content}>
        <Icon name={icon} size={Math.round(width / 5)} color={BOARD.next} />
        <Text kind="heading" role="heading" aria-level={2} centred color={BOARD.hijri}>
          {title}
        </Text>
        <Text centred color={BOARD.text}>
          {body}
        </Text>
      </View>
    </Arch>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
