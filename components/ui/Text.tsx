import { Children, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { TYPE } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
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
        TYPE[kind],
        {
          color: color ?? (isSecondary ? palette.secondary : palette.text),
          // React Native mirrors "left" in a right-to-left layout.
          textAlign: centred ? 'center' : 'left',
          writingDirection: direction,
          maxWidth: '100%',
        },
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
