import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {AppProviders} from '../providers/AppProviders';
import {useDeviceStateTracking} from '../providers/useDeviceStateTracking';
import {renderOnTestPlatform, type RenderOptions} from './renderOnTestPlatform';

function DeviceStateTracker(): null {
  useDeviceStateTracking();
  return null;
}

/** Renders one component in the app's providers, without its screens and without automatic syncs. */
export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions,
) {
  return renderOnTestPlatform(
    platform => (
      <AppProviders platform={platform}>
        <DeviceStateTracker />
        <NavigationContainer>{element}</NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}

/** Renders a hook as `renderWithProviders` does. `getResult` returns its latest result. */
export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: RenderOptions,
) {
  const results: Result[] = [];
  function HookProbe(): null {
    results.push(useHook());
    return null;
  }
  const context = await renderWithProviders(<HookProbe />, options);
  return {...context, getResult: () => results.at(-1) as Result};
}
