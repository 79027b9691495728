import {CommonActions} from '@react-navigation/native';

import {App} from '../App';
import {navigationRef} from '../navigation/navigationRef';
import type {RootStackParamList, TabParamList} from '../navigation/routes';
import {renderOnTestPlatform, type RenderOptions} from './renderOnTestPlatform';

type ScreenParamList = RootStackParamList & TabParamList;

/** Launches the whole app, and resolves after its first sync. */
export function renderApp(options?: RenderOptions) {
  return renderOnTestPlatform(platform => <App platform={platform} />, options);
}

/** Launches the whole app and opens a registered screen or tab, with Home behind it. */
export async function renderScreen<Name extends keyof ScreenParamList>(
  name: Name,
  params?: ScreenParamList[Name],
  options?: RenderOptions,
) {
  const context = await renderApp(options);
  await context.runAndSettle(() =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
  return context;
}
