import {screen} from '@testing-library/react-native';

import {renderHookWithProviders} from '../../testing/renderWithProviders';
import {useSetting} from './useSetting';

const useRadiusKm = () => useSetting('offerRadiusKm');

it('renders the new value', async () => {
  const {getResult, runAndSettle} = await renderHookWithProviders(useRadiusKm);
  const [, setRadiusKm] = getResult();

  await runAndSettle(() => setRadiusKm(5));

  expect(getResult()[0]).toBe(5);
});

it('shows an error when the write fails', async () => {
  const {getResult, platform, runAndSettle} =
    await renderHookWithProviders(useRadiusKm);
  const [, setRadiusKm] = getResult();
  platform.database.failWrites();

  await runAndSettle(() => setRadiusKm(5));

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
