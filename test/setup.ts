import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270110 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
