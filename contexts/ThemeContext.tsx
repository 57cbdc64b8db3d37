import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/constants/palette';
import { useSetting } from './ServicesContext';
import { requiredContext } from './required';

export const [ThemeContext, usePalette] = requiredContext<Palette>('Theme');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useSetting('theme');
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  return <ThemeContext value={dark ? DARK : LIGHT}>{children}</ThemeContext>;
}
