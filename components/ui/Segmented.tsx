import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Section } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  title: string;
  note?: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  /** The most options in one row. Defaults to all of them. */
  columnCount?: number;
  disabled?: boolean;
  onChange(value: Value): void;
}

export function Segmented<Value>({
  title,
  note,
  options,
  value,
  columnCount = options.length,
  disabled,
  onChange,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Section title={title} note={note} role="radiogroup">
      <View style={styles.segments}>
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? palette.onPrimary : palette.text;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                { minWidth: `${90 / columnCount}%` },
                chosen && { backgroundColor: palette.primary },
              ]}
            >
              {option.icon && <Icon name={option.icon} color={ink} />}
              <Text kind="secondary" centred color={ink} style={chosen && styles.chosen}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  chosen: { fontWeight: '700' },
});
