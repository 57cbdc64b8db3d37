import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps } from 'react-native';
import { TYPE } from '@/constants/type';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  color?: string;
  centred?: boolean;
}

// A phone mirrors "left" in a right-to-left layout; a browser does not.
const START = { ltr: 'left', rtl: Platform.OS === 'web' ? 'right' : 'left' } as const;

/** Aligns by the app's language. Left alone, text aligns by its own script. */
export function Text({ kind = 'body', color, centred, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const { direction } = useLocalization();
  const quiet = kind === 'secondary' || kind === 'caption';
  return (
    <NativeText
      {...props}
      style={[
        TYPE[kind],
        {
          color: color ?? (quiet ? palette.secondary : palette.text),
          textAlign: centred ? 'center' : START[direction],
          writingDirection: direction,
          maxWidth: '100%',
        },
        style,
      ]}
    />
  );
}
