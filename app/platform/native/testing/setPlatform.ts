import {Platform} from 'react-native';

const {OS: originalOs} = Platform;

afterEach(() => {
  Platform.OS = originalOs;
});

/** Applies until the end of the test. */
export function setPlatform(os: 'android' | 'ios'): void {
  Platform.OS = os;
}
