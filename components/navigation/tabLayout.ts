import { TARGET } from '@/constants/layout';

export interface TabLayout {
  labelSize: number;
  /** Each tab's share of the bar's width. */
  weights: number[];
  showsAllLabels: boolean;
}

const LABEL_SIZES = [14, 13, 12, 11, 10];
const BASE_LABEL_SIZE = 10;

/** An upper bound on a label's mean glyph width over its font size. It saves a measuring pass. */
const GLYPH_WIDTH_RATIO = 0.6;

/** Returns the largest label size, up to `fontScale`, at which every label fits `availableWidth`. */
export function getTabLayout(
  labels: readonly string[],
  availableWidth: number,
  fontScale: number,
): TabLayout {
  const preferredSize = Math.round(BASE_LABEL_SIZE * Math.max(1, fontScale));
  for (const labelSize of LABEL_SIZES.filter((size) => size <= preferredSize)) {
    const weights = labels.map(({ length }) =>
      Math.max(TARGET, length * labelSize * GLYPH_WIDTH_RATIO),
    );
    const totalWidth = weights.reduce((sum, weight) => sum + weight, 0);
    if (totalWidth <= availableWidth) return { labelSize, weights, showsAllLabels: true };
  }
  return { labelSize: BASE_LABEL_SIZE, weights: labels.map(() => TARGET), showsAllLabels: false };
}
