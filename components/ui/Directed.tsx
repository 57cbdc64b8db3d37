import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from '@/domain/language';

/** Lays its children out in one direction: a style on a phone, an attribute in a browser. */
export function Directed({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactNode {
  const directed =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directed} />;
}
