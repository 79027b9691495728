import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {renderWithProviders} from '../testing/renderWithProviders';
import {LiveText} from './LiveText';

function Counter() {
  const [count, setCount] = useState(1);
  return (
    <LiveText onPress={() => setCount(count + 1)}>{`Count ${count}`}</LiveText>
  );
}

it('announces a changed text, but not the initial one', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const {user} = await renderWithProviders(<Counter />);

  await user.press(screen.getByText('Count 1'));

  expect(announce.mock.calls).toEqual([['Count 2']]);
});
