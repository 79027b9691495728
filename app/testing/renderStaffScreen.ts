import {fireEvent, screen} from '@testing-library/react-native';
import {buildStaffAccount} from '@townbell/domain/testing/staffBuilders';

import type {RootStackParamList} from '../navigation/routes';
import {renderScreen} from './renderScreen';

import type {StubServer} from './stubServer';
type StubbedRoutes = Record<string, Parameters<StubServer['stubRoute']>[1]>;

/** Opens a screen with a staff session. `routes` maps a route, such as `GET /staff/reports`, to its stub. */
export async function renderStaffScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: Parameters<typeof renderScreen<Name>>[1],
  routes: StubbedRoutes,
) {
  const context = await renderScreen(name, params, {
    signedInAs: 'staff',
    setUp({server}) {
      server.stubRoute('GET /auth/session', {body: buildStaffAccount()});
      for (const [route, response] of Object.entries(routes))
        server.stubRoute(route, response);
    },
  });

  async function pressButton(name: string | RegExp, role = 'button') {
    const element = await screen.findByRole(role, {name});
    await context.runAndSettle(() => fireEvent.press(element));
  }

  async function fillField(label: string, text: string) {
    const field = await screen.findByLabelText(label);
    await context.runAndSettle(() => fireEvent.changeText(field, text));
  }

  return {...context, pressButton, fillField};
}
