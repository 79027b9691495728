import {TurboModuleRegistry} from 'react-native';

import {getApiUrl} from './apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  jest.restoreAllMocks();
});

it('returns the configured address without a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://app.town.example/api/';

  expect(getApiUrl()).toBe('https://app.town.example/api');
});

it("uses port 3000 of Metro's host in a debug build", () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getConstants: () => ({
      scriptURL: 'http://192.0.2.7:8081/index.bundle?platform=ios',
    }),
  });

  expect(getApiUrl()).toBe('http://192.0.2.7:3000');
});
