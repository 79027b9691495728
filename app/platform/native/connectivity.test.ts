import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0]({isConnected} as NetInfoState);
}

it('counts an unknown state as connected', () => {
  const connectivity = createConnectivity();

  emitState(null);

  expect(connectivity.isConnected()).toBe(true);
});

it('reports only changes', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('disables the reachability requests to a third party', () => {
  createConnectivity();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!(),
  ).toBe(false);
});
