import { Children, type ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { TYPE } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { memoize } from '@/domain/memoize';
import { Announcer } from './Announcer';

type TextChild = string | number | boolean | null | undefined;

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  color?: string;
  centred?: boolean;
  children: TextChild | TextChild[];
}

/** Aligns by the app's language, not by the script of its text, and applies the chosen digits. */
export function Text({
  kind = 'body',
  color,
  centred,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { Text: PlatformText } = usePlatformUi();
  const palette = usePalette();
  const { direction, formatForDisplay } = useLocalization();
  const text = typeof children === 'string' ? children : Children.toArray(children).join('');
  const isSecondary = kind === 'secondary' || kind === 'caption';
  const element = (
    <PlatformText
      {...props}
      style={[
        styles[kind],
        styles[direction],
        centred && styles.centred,
        getColorStyle(color ?? (isSecondary ? palette.secondary : palette.text)),
        style,
      ]}
    >
      {formatForDisplay(text)}
    </PlatformText>
  );
  if (!props['aria-live']) return element;
  return (
    <>
      {element}
      <Announcer text={text} announcesOnMount={props.role === 'alert'} />
    </>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // React Native mirrors "left" in a right-to-left layout.
  ltr: { maxWidth: '100%', textAlign: 'left', writingDirection: 'ltr' },
  rtl: { maxWidth: '100%', textAlign: 'left', writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
});

const getColorStyle = memoize((color: string) => StyleSheet.create({ text: { color } }).text);
