import { configure } from '@testing-library/react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With a cold cache, the first import of a screen takes seconds.
configure({ asyncUtilTimeout: 30_000 });
