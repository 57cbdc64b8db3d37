import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '@/test/support/renderApp';

test.each([
  [1, 23],
  [1.5, 34.5],
  [3, 46],
])('at fontScale %d the prayer time has fontSize %d', async (fontScale, fontSize) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await renderApp();
  expect(screen.getByText('12:12', { includeHiddenElements: true })).toHaveStyle({ fontSize });
});
