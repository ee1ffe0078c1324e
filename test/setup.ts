import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
