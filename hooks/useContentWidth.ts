import { useWindowDimensions } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';

/** Returns the width of the content column in whole points, excluding its padding. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.floor(Math.min(width, COLUMN.maxWidth)) - 2 * SPACE.lg;
}
