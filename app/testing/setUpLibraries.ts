import 'react-native-gesture-handler/jestSetup';

import {setUpTests} from 'react-native-reanimated';

// Each of these is the Jest set-up that its library documents.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
setUpTests();

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual<{ModalDouble: unknown}>('./ModalDouble')
    .ModalDouble,
}));
