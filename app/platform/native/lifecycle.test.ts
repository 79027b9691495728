import {AppState, type AppStateStatus} from 'react-native';

import {lifecycle} from './lifecycle';

jest.mock('react-native-bootsplash', () => ({}));

function collectChanges(states: AppStateStatus[]) {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach(state => emitState(state));
  return listener.mock.calls.flat();
}

it('reports no change for a system prompt', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  expect(
    collectChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});
