import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Announcer } from './Announcer';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  testID?: string;
  onPress(): unknown;
}

interface Props {
  icon?: IconName;
  message: string;
  actions?: BannerAction[];
}

export function Banner({ icon = 'alert-circle-outline', message, actions = [] }: Props): ReactNode {
  const { warning, warningTint, text } = usePalette();
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: warningTint }]}>
      <Announcer text={message} announcesOnMount />
      <View style={styles.message}>
        <Icon name={icon} size={20} color={warning} />
        <Text kind="secondary" color={text} style={styles.text}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, testID, onPress }) => (
          <Touchable
            key={label}
            isSingleUse
            testID={testID}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Text kind="secondary" centred color={warning} style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.md,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
  },
  actionLabel: { fontWeight: '700' },
});
